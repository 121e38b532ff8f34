import { packClipSchema, type PackClip } from '@mynah/core/library/pack';
import { cachePath, writeWhole } from './cache';
import { openWork, type Entry } from './catalogue';
import { writeMp3 } from './mp3';

const LICENCE = 'Made for Mynah. Free to use in any podcast, commercial ones included, with no credit.';
const KBPS = 160;
/** Bundled clips add to the size of the app. */
const BUNDLED_KBPS = 112;

/** Renders one source into MP3 files in the cache. */
export default async function render({ entry, version }: { entry: Entry; version: string }): Promise<PackClip[]> {
  const work = await openWork(entry);
  return work.render().map(({ audio, details }) => {
    const id = details.cut ? `${entry.id}-${details.cut}` : entry.id;
    const file = `${id}.${version}.mp3`;
    const kbps = work.bundled ? BUNDLED_KBPS : KBPS;
    const loopPoints = writeWhole(cachePath(file), (target) => writeMp3(audio, target, kbps, details.loop ?? false));
    const place = entry.shelf === 'music' ? { kind: 'music', piece: entry.id } : { kind: 'sfx' };
    const labels = { name: work.name, tags: work.tags, category: entry.category, licence: LICENCE };
    return packClipSchema.parse({ id, file, loopPoints, ...place, ...labels, ...details });
  });
}
