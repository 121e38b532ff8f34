import { copyFileSync, existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MANIFEST_FILE, type Manifest, type PackClip } from '@mynah/core/library/pack';
import { cachePath, writeJson, writeWhole } from './cache';
import type { Entry } from './catalogue';
import { clipsOf } from './clips';
import type { RunJob } from './workers';

const PACK_NAME = 'library';

/** Renders sources into a pack, and reports each that is done. At every moment the folder is a pack that can be loaded. */
export async function buildPack(entries: Entry[], folder: string, run: RunJob, onDone: (entry: Entry) => void) {
  const done = new Map<Entry, PackClip[]>();
  const manifest = (): Manifest => ({ name: PACK_NAME, clips: entries.flatMap((entry) => done.get(entry) ?? []) });
  const publish = () => writeJson(path.join(folder, MANIFEST_FILE), manifest());
  let pending: NodeJS.Immediate | undefined;
  const add = async (entry: Entry) => {
    const clips = await clipsOf(entry, run);
    for (const { file } of clips.filter(({ file }) => !existsSync(path.join(folder, file)))) {
      writeWhole(path.join(folder, file), (target) => copyFileSync(cachePath(file), target));
    }
    done.set(entry, clips);
    // All that is cached arrives in one turn, so the manifest never shrinks to a part of what it had.
    clearImmediate(pending);
    pending = setImmediate(publish);
    onDone(entry);
  };
  const failures: string[] = [];
  await Promise.all(
    entries.map((entry) => add(entry).catch((error: Error) => failures.push(`${entry.id}: ${error.message}`))),
  );
  clearImmediate(pending);
  publish();
  const wanted = new Set([MANIFEST_FILE, ...manifest().clips.map(({ file }) => file)]);
  for (const file of readdirSync(folder)) if (!wanted.has(file)) rmSync(path.join(folder, file));
  return { clips: manifest().clips, failures };
}
