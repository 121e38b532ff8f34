/** Reads a pack from its folder. What is wrong with it is told in words that its maker can act on. */
import { existsSync } from 'node:fs';
import { readFile, realpath, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import {
  CLIP_AUDIO_NAMESPACE,
  MANIFEST_FILE,
  manifestSchema,
  type Manifest,
  type PackClip,
} from '@mynah/core/library/pack';
import { LIMITS } from '@mynah/core/limits';
import pLimit from 'p-limit';
import { v5 } from 'uuid';
import type { z } from 'zod';
import { AudioRejection } from '../../audio/rejection';
import { OperatorError } from '../../errors';

const FAULTS_SHOWN = 10;

export interface ClipFile {
  clip: PackClip;
  path: string;
  /** Made from the file's bytes. */
  audioId: string;
}

export function badPack(folder: string, faults: string[]): OperatorError {
  const lines = faults.slice(0, FAULTS_SHOWN);
  if (faults.length > lines.length) lines.push(`And ${faults.length - lines.length} more.`);
  return new OperatorError([`Nothing was loaded from ${folder}:`, ...lines].join('\n  '));
}

/** Works on clips side by side, and then reports the faults of all of them at once. */
export async function eachClip<Item extends { clip: PackClip }, Result>(
  folder: string,
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(availableParallelism());
  const runs = items.map((item) => limit(work, item));
  const faults = (await Promise.allSettled(runs)).flatMap((outcome, index) => {
    const error: unknown = outcome.status === 'rejected' && outcome.reason;
    const { id, file } = items[index]!.clip;
    return error instanceof OperatorError || error instanceof AudioRejection
      ? `Clip "${id}", file "${file}": ${error.message}`
      : [];
  });
  if (faults.length > 0) throw badPack(folder, faults);
  return Promise.all(runs);
}

async function readJson(folder: string): Promise<unknown> {
  try {
    const bytes = await readFile(path.join(folder, MANIFEST_FILE));
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (error instanceof SyntaxError) throw badPack(folder, [`${MANIFEST_FILE} is not valid JSON: ${message}`]);
    if (error instanceof TypeError) throw badPack(folder, [`${MANIFEST_FILE} must be saved as UTF-8.`]);
    throw badPack(folder, [`${MANIFEST_FILE} cannot be read (${code}). Name the folder that holds it.`]);
  }
}

function describeIssue({ path: steps, message }: z.core.$ZodIssue, json: unknown): string {
  const [, index, ...field] = steps;
  if (typeof index !== 'number') return `${[MANIFEST_FILE, ...steps].join(', field ')}: ${message}`;
  const id = (json as { clips: ({ id?: unknown } | null)[] }).clips[index]?.id;
  const clip = typeof id === 'string' ? `Clip "${id}"` : `Clip ${index + 1}`;
  return field.length > 0 ? `${clip}, field ${field.join('.')}: ${message}` : `${clip}: ${message}`;
}

export async function readManifest(folder: string): Promise<Manifest> {
  const json = await readJson(folder);
  const { data, error } = manifestSchema.safeParse(json, {
    error: ({ input }) => (input === undefined ? 'It is missing.' : undefined),
  });
  if (data) return data;
  const faults = error.issues.map((issue) => describeIssue(issue, json));
  throw badPack(folder, faults);
}

function requireInside(root: string, file: string): string {
  if (file.startsWith(path.join(root, path.sep))) return file;
  throw new OperatorError("This file is outside the pack's folder.");
}

async function locate(root: string, name: string): Promise<string> {
  // A Mac decomposes the accents and vowel signs in a file's name, and other systems tell the two forms apart.
  const forms = [name, name.normalize('NFC'), name.normalize('NFD')].map((form) =>
    path.resolve(root, form.replaceAll('\\', '/')),
  );
  const named = requireInside(root, forms.find(existsSync) ?? forms[0]!);
  const target = await realpath(named);
  const stats = await stat(requireInside(root, target));
  if (!stats.isFile()) throw new OperatorError('This is not a file.');
  if (stats.size > LIMITS.uploadBytes) throw new OperatorError('This file is over 500 MB.');
  return target;
}

export async function findClipFiles(folder: string, clips: PackClip[], signal?: AbortSignal): Promise<ClipFile[]> {
  const root = await realpath(folder);
  const items = clips.map((clip) => ({ clip }));
  return eachClip(folder, items, async ({ clip }) => {
    signal?.throwIfAborted();
    try {
      const file = await locate(root, clip.file);
      return { clip, path: file, audioId: v5(await readFile(file), CLIP_AUDIO_NAMESPACE) };
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (!code) throw error;
      throw new OperatorError(code === 'ENOENT' ? 'This file is missing.' : `This file cannot be read (${code}).`);
    }
  });
}
