import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Stereo } from '../dsp/stereo';
import { decodeAll } from '../ffmpeg';

/** These breaks may be cut from commercial records, whatever the collection's licence says. */
const NOT_FREE = /^loop_(amen|breakbeat)/;

export const packageFile = (path: string) => createRequire(import.meta.url).resolve(path);

const decoded = new Map<string, Stereo>();

function fileOf(name: string): Buffer {
  if (NOT_FREE.test(name)) throw new Error(`The recording "${name}" is not free to use.`);
  return readFileSync(packageFile(`supersonic-scsynth-samples/samples/${name}.flac`));
}

/**
 * A CC0 recording from `supersonic-scsynth-samples`, by its file name without the extension. Those that will be wanted
 * `soon` are decoded with it.
 */
export function recording(name: string, soon: readonly string[] = []): Stereo {
  if (!decoded.has(name)) {
    const names = [name, ...soon];
    decodeAll(names.map(fileOf)).forEach((audio, index) => decoded.set(names[index]!, audio));
  }
  return decoded.get(name)!;
}
