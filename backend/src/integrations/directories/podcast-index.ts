import { hash } from 'node:crypto';
import { z } from 'zod';
import { featureSettings, type Settings } from '../../config/settings';
import { SECOND } from '../../time';
import { askDirectory, unusableReply, type Directory } from './directory';

export interface PodcastIndex extends Directory {
  /** Safe to repeat. Throws if the index did not judge the feed, as when it is down or refuses the key. */
  submit(feedUrl: string): Promise<{ accepted: boolean; reason: string }>;
}

/** The statuses that carry an answer about the feed. */
const ANSWERS = [200, 302, 400];

const answerSchema = z.object({
  status: z.union([z.boolean(), z.stringbool()]),
  description: z.string().default(''),
  // An unknown feed comes as an empty array.
  feed: z.object({ id: z.int(), dead: z.int(), episodeCount: z.int() }).nullable().catch(null),
});

export function podcastIndex(settings: Settings): PodcastIndex | undefined {
  const given = featureSettings(settings, ['podcastIndexKey', 'podcastIndexSecret'], ['podcastIndexUrl']);
  if (!given) return undefined;
  const { podcastIndexUrl: url, podcastIndexKey: key, podcastIndexSecret: secret } = given;

  const ask = async (call: string, feedUrl: string) => {
    const date = String(Math.floor(Date.now() / SECOND));
    const signature = { 'x-auth-key': key, 'x-auth-date': date, authorization: hash('sha1', key + secret + date) };
    const response = await askDirectory(`${url.replace(/\/$/, '')}/${call}`, { url: feedUrl }, signature);
    if (!ANSWERS.includes(response.status)) throw await unusableReply('Podcast Index', response);
    return answerSchema.parse(await response.json());
  };

  return {
    async submit(feedUrl) {
      const { status, description } = await ask('add/byfeedurl', feedUrl);
      return { accepted: status, reason: description };
    },
    async findListing({ feedUrl }) {
      const { feed } = await ask('podcasts/byfeedurl', feedUrl);
      return feed && !feed.dead && feed.episodeCount > 0 ? `https://podcastindex.org/podcast/${feed.id}` : null;
    },
  };
}
