import { createRequire } from 'node:module';
import type { Stereo } from '../dsp/stereo';
import { decode } from '../ffmpeg';

/** These breaks may be cut from commercial records, whatever the collection's licence says. */
const NOT_FREE = /^loop_(amen|breakbeat)/;

export const packageFile = (path: string) => createRequire(import.meta.url).resolve(path);

const decoded = new Map<string, Stereo>();

/** A CC0 recording from `supersonic-scsynth-samples`, by its file name without the extension. */
export function recording(name: string): Stereo {
  if (NOT_FREE.test(name)) throw new Error(`The recording "${name}" is not free to use.`);
  if (!decoded.has(name)) decoded.set(name, decode(packageFile(`supersonic-scsynth-samples/samples/${name}.flac`)));
  return decoded.get(name)!;
}
