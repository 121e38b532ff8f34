import path from 'node:path';
import type { PackClip } from '@mynah/core/library/pack';
import { cached, fingerprint } from './cache';
import type { Entry } from './catalogue';
import type { Order, Outcome } from './render-job';
import type { RunJob } from './workers';

const RENDER_JOB = path.join(import.meta.dirname, 'render-job.ts');

const gathering = new Map<string, { orders: Order[]; outcomes: Promise<Outcome[]> }>();

/** A job takes orders until the caller next awaits. */
function jobNamed(name: string, run: RunJob) {
  if (!gathering.has(name)) {
    const orders: Order[] = [];
    const outcomes = Promise.resolve().then(() => {
      gathering.delete(name);
      return run<Outcome[]>(RENDER_JOB, orders);
    });
    gathering.set(name, { orders, outcomes });
  }
  return gathering.get(name)!;
}

/**
 * The clips of one source, rendered unless the cache has them. Their files are in the cache. An effect takes no longer
 * to make than ffmpeg does to start, so those of a family that are asked for together are one job.
 */
export async function clipsOf(entry: Entry, run: RunJob): Promise<PackClip[]> {
  const version = fingerprint(entry.file, RENDER_JOB);
  return cached(`${entry.category}.${entry.id}.${version}`, async () => {
    const { orders, outcomes } = jobNamed(entry.shelf === 'effects' ? entry.category : entry.file, run);
    const place = orders.push({ entry, version }) - 1;
    const outcome = (await outcomes)[place]!;
    if ('failure' in outcome) throw new Error(outcome.failure);
    return outcome;
  });
}
