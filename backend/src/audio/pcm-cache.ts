import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, open, readdir, rename, rm, stat, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { decode, type MeasuredAudio } from './decode';
import { Pcm, SAMPLE_BYTES, type PcmLayout } from './pcm';

/** Change the version when decoding gives other samples, or the trailer changes. Older files then age out. */
const SUFFIX = '.v1.pcm';
const UNFINISHED_SUFFIX = '.part';
const ABANDONED_AFTER_MS = 60 * 60_000;
const TRAILER_FIELDS = 3;
const BOTH_CHANNELS = -1;

/** A stored audio file. */
export interface Original {
  /** Its media id. The bytes behind an id never change. */
  id: string;
  /** Finished audio, such as a library clip, is taken exactly as it is: no rumble filter, no channel moved. */
  mastered: boolean;
  /** Lends the file on the local disk. Called only when it has to be decoded. */
  withFile<T>(use: (path: string) => Promise<T>): Promise<T>;
}

export interface Lease {
  pcm: Pcm;
  release: () => Promise<void>;
}

const trailerOf = ({ length, storedChannels, onlyChannel = BOTH_CHANNELS }: PcmLayout) =>
  new Uint8Array(Float64Array.of(length, storedChannels, onlyChannel).buffer);

/** Undefined for a file that a power cut left short. */
async function readTrailer(file: FileHandle): Promise<PcmLayout | undefined> {
  const fields = new Float64Array(TRAILER_FIELDS);
  const audioBytes = (await file.stat()).size - fields.byteLength;
  if (audioBytes <= 0) return undefined;
  await file.read(fields, 0, fields.byteLength, audioBytes);
  const [length = 0, storedChannels = 0, onlyChannel] = fields;
  if (length * storedChannels * SAMPLE_BYTES !== audioBytes) return undefined;
  return { length, storedChannels, onlyChannel: onlyChannel === BOTH_CHANNELS ? undefined : onlyChannel };
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function openEntry(path: string): Promise<{ file: FileHandle; layout: PcmLayout } | undefined> {
  const file = await open(path).catch(unlessMissing);
  if (!file) return undefined;
  let layout: PcmLayout | undefined;
  try {
    await file.utimes(new Date(), new Date());
    layout = await readTrailer(file);
    return layout && { file, layout };
  } finally {
    if (!layout) await file.close();
  }
}

/**
 * Decoded audio in a folder. Past `maxBytes` the least recently used files go, but none that is in use. Processes may
 * share the folder: a file appears whole or not at all, and stays readable to whoever has it open.
 */
export class PcmCache {
  /** By path: how many hold or await it, and the last of their turns at opening it. */
  private readonly inUse = new Map<string, { holders: number; turn: Promise<unknown> }>();

  constructor(
    private readonly folder: string,
    private readonly maxBytes: number,
  ) {}

  /** Measures a file, and keeps the decoded audio for its first merge. Throws `AudioRejection` for a bad file. */
  async measure(original: Original, signal?: AbortSignal): Promise<MeasuredAudio> {
    const { result, letGo } = await this.hold(original, () => this.fill(original, signal));
    letGo();
    return result;
  }

  /** The decoded audio, from the folder or decoded again. */
  async lease(original: Original, signal?: AbortSignal): Promise<Lease> {
    let wasMissing = false;
    const { result, letGo } = await this.hold(original, async () => {
      for (;;) {
        const entry = await openEntry(this.pathOf(original));
        if (entry) return entry;
        wasMissing = true;
        await this.fill(original, signal);
      }
    });
    const release = async () => {
      letGo();
      await result.file.close();
      if (wasMissing) await this.evict();
    };
    return { pcm: new Pcm(result.file, result.layout), release };
  }

  async use<T>(original: Original, work: (pcm: Pcm) => Promise<T>, signal?: AbortSignal): Promise<T> {
    const { pcm, release } = await this.lease(original, signal);
    return work(pcm).finally(release);
  }

  /** Drops this machine's copy of audio that has been erased. */
  forget(id: string): Promise<void> {
    return rm(this.pathOf({ id }), { force: true });
  }

  private pathOf({ id }: Pick<Original, 'id'>) {
    return join(this.folder, id + SUFFIX);
  }

  /** Runs `step` after earlier steps on the same file, so that it is decoded once, and guards it until `letGo`. */
  private async hold<T>(original: Original, step: () => Promise<T>) {
    const path = this.pathOf(original);
    const use = this.inUse.get(path) ?? { holders: 0, turn: Promise.resolve() };
    const turn = use.turn.then(step, step);
    this.inUse.set(path, Object.assign(use, { holders: use.holders + 1, turn }));
    const letGo = () => void (--use.holders === 0 && this.inUse.delete(path));
    try {
      return { result: await turn, letGo };
    } catch (error) {
      letGo();
      throw error;
    }
  }

  private async fill(original: Original, signal?: AbortSignal): Promise<MeasuredAudio> {
    await mkdir(this.folder, { recursive: true });
    const unfinished = join(this.folder, randomUUID() + UNFINISHED_SUFFIX);
    try {
      const { mastered } = original;
      const { measured, layout } = await original.withFile((path) => decode(path, unfinished, { mastered, signal }));
      await appendFile(unfinished, trailerOf(layout));
      await rename(unfinished, this.pathOf(original));
      return measured;
    } finally {
      await rm(unfinished, { force: true });
      await this.evict();
    }
  }

  private async evict() {
    const paths = (await readdir(this.folder)).map((name) => join(this.folder, name));
    const found = await Promise.all(
      paths.map(async (path) => ({ path, stats: await stat(path).catch(unlessMissing) })),
    );
    const files = found.flatMap(({ path, stats }) => (stats ? { path, bytes: stats.size, usedAt: stats.mtimeMs } : []));
    let excess = files.reduce((total, { bytes }) => total + bytes, -this.maxBytes);
    for (const { path, bytes, usedAt } of files.sort((a, b) => a.usedAt - b.usedAt)) {
      const isDue = path.endsWith(UNFINISHED_SUFFIX)
        ? Date.now() - usedAt > ABANDONED_AFTER_MS
        : excess > 0 && !this.inUse.has(path);
      if (!isDue) continue;
      await rm(path, { force: true });
      excess -= bytes;
    }
  }
}
