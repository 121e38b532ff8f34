import { newLinkSchema } from '@mynah/core/api/distribution';
import { z } from 'zod';
import type { Settings } from '../../config/settings';
import { askDirectory, unusableReply, type Directory } from './directory';

const resultsSchema = z.object({
  results: z.object({ feedUrl: z.string().optional(), collectionViewUrl: z.string().optional() }).array(),
});

export function appleSearch({ appleSearchUrl }: Settings): Directory | undefined {
  if (!appleSearchUrl) return undefined;
  return {
    async findListing({ title, feedUrl }) {
      const query = { term: title, country: 'US', media: 'podcast', entity: 'podcast', limit: '200' };
      const response = await askDirectory(appleSearchUrl, query);
      if (!response.ok) throw await unusableReply("Apple's search", response);
      // Apple sometimes leaves the feed out. Such a result proves nothing, since shows share titles.
      const show = resultsSchema.parse(await response.json()).results.find((result) => result.feedUrl === feedUrl);
      return newLinkSchema.safeParse({ url: show?.collectionViewUrl }).data?.url ?? null;
    },
  };
}
