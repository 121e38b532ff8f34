import { writeFileSync } from 'node:fs';
import { packClipSchema, type PackClip } from '@mynah/core/library/pack';
import { cachePath, writeWhole } from './cache';
import { openWork, type Entry } from './catalogue';
import { toMp3s, type Mp3 } from './mp3';

const LICENCE = 'Made for Mynah. Free to use in any podcast, commercial ones included, with no credit.';
const KBPS = 160;
/** Bundled clips add to the size of the app. */
const BUNDLED_KBPS = 112;

export interface Order {
  entry: Entry;
  version: string;
}

/** A source's clips, or why it has none. */
export type Outcome = PackClip[] | { failure: string };

async function tracksOf({ entry, version }: Order) {
  const work = await openWork(entry);
  return work.render().map(({ audio, details }) => {
    const id = details.cut ? `${entry.id}-${details.cut}` : entry.id;
    const place = entry.shelf === 'music' ? { kind: 'music', piece: entry.id } : { kind: 'sfx' };
    const labels = { name: work.name, tags: work.tags, category: entry.category, licence: LICENCE };
    const clip = { id, file: `${id}.${version}.mp3`, ...place, ...labels, ...details };
    return { clip, audio, kbps: work.bundled ? BUNDLED_KBPS : KBPS, isLoop: details.loop ?? false };
  });
}

function keep(clip: { file: string }, { bytes, loopPoints }: Mp3): PackClip {
  writeWhole(cachePath(clip.file), (target) => writeFileSync(target, bytes));
  return packClipSchema.parse({ ...clip, loopPoints });
}

/** Renders sources into MP3 files in the cache. One that fails does not stop the others. */
export default async function render(orders: Order[]): Promise<Outcome[]> {
  const sources = orders.map(tracksOf);
  const tracks = (await Promise.all(sources.map((source) => source.catch(() => [])))).flat();
  const mp3s = toMp3s(tracks);
  return Promise.all(
    sources.map((source) =>
      source
        .then((own) => own.map((track) => keep(track.clip, mp3s[tracks.indexOf(track)]!)))
        .catch(({ message }: Error) => ({ failure: message })),
    ),
  );
}
