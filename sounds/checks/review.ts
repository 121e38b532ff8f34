import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { PackClip } from '@mynah/core/library/pack';
import { cached, cachePath, fingerprint, writeJson } from '../pack/cache';
import { catalogue, openWork, type Entry } from '../pack/catalogue';
import { clipsOf } from '../pack/clips';
import type { RunJob } from '../pack/workers';
import type inspect from './analyse-job';
import type { Signature } from './likeness';
import { faultsOf, nearestTo, type Sort } from './rules';

const ANALYSE_JOB = path.join(import.meta.dirname, 'analyse-job.ts');

const sortOf = ({ cut, loop }: PackClip): Sort => cut ?? (loop ? 'ambience' : 'effect');

/** Each source's latest signature is kept, so that a few can be checked against all without rendering the rest. */
const signatureFile = ({ shelf, id }: Entry) => `${shelf}.${id}.signature.json`;

function knownSignatures(entries: readonly Entry[]) {
  const present = new Set(readdirSync(cachePath('.')));
  return entries
    .filter((entry) => present.has(signatureFile(entry)))
    .map((entry) => ({
      ...entry,
      signature: JSON.parse(readFileSync(cachePath(signatureFile(entry)), 'utf8')) as Signature,
    }));
}

async function examine(entry: Entry, run: RunJob) {
  try {
    const rendered = await clipsOf(entry, run);
    const faults = (await openWork(entry)).proofread?.() ?? [];
    const measuring = rendered.map(async (clip) => {
      const name = `${clip.file}.${fingerprint(ANALYSE_JOB)}`;
      const { analysis, signature } = await cached(name, () => run<ReturnType<typeof inspect>>(ANALYSE_JOB, clip));
      if (signature) writeJson(cachePath(signatureFile(entry)), signature);
      return { id: clip.id, sort: sortOf(clip), analysis, signature, entry };
    });
    return { clips: await Promise.all(measuring), faults: faults.map((fault) => `${entry.id}: ${fault}`) };
  } catch (error) {
    return { clips: [], faults: [`${entry.id}: ${(error as Error).message}`] };
  }
}

/** Renders what is missing, and holds every clip of these sources to the library's rules. */
export async function review(entries: readonly Entry[], run: RunJob) {
  const examined = await Promise.all(entries.map((entry) => examine(entry, run)));
  const measured = examined.flatMap(({ clips }) => clips);
  const all = catalogue();
  const known = measured.length > 0 ? knownSignatures(all) : [];
  const clips = measured.map(({ id, sort, analysis, signature, entry }) => {
    const rivals = known.filter(({ shelf }) => shelf === entry.shelf);
    const nearest = signature && nearestTo(sort, { id: entry.id, signature }, rivals);
    const faults = [...faultsOf(sort, analysis), ...(nearest?.isCopy ? [`too like ${nearest.id}`] : [])];
    return { id, analysis, nearest, faults: faults.map((fault) => `${id}: ${fault}`) };
  });
  const reused = all.filter(({ id }, index) => all.findIndex((other) => other.id === id) < index);
  const faults = [...examined, ...clips].flatMap((each) => each.faults);
  return { clips, faults: [...faults, ...reused.map(({ id }) => `${id}: two files have this name`)] };
}
