import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import workspace from '../package.json' with { type: 'json' };
import { SOUNDS_DIR } from './catalogue';

export const cachePath = (name: string) =>
  path.resolve(process.env.SOUNDS_CACHE_DIR ?? path.join(SOUNDS_DIR, '.cache'), name);

const RELATIVE_IMPORT = /from '(\.[^']*)';/g;

const shortHash = (content: string) => createHash('sha256').update(content).digest('hex').slice(0, 12);

const sources = new Map<string, { hash: string; imports: string[] }>();

function sourceOf(file: string) {
  if (!sources.has(file)) {
    const text = readFileSync(file, 'utf8');
    const imports = [...text.matchAll(RELATIVE_IMPORT)].map(([, name]) => path.join(file, '..', `${name}.ts`));
    sources.set(file, { hash: shortHash(text), imports });
  }
  return sources.get(file)!;
}

/** Changes whenever one of these files, anything that they import, or a dependency does. */
export function fingerprint(...files: string[]): string {
  const reached = new Set(files);
  for (const file of reached) for (const imported of sourceOf(file).imports) reached.add(imported);
  return shortHash(JSON.stringify([workspace.dependencies, [...reached].map((file) => sourceOf(file).hash)]));
}

/** A reader sees the whole file or none of it, even if the writer is killed. */
export function writeWhole(file: string, write: (unfinished: string) => void) {
  mkdirSync(path.dirname(file), { recursive: true });
  const unfinished = path.join(path.dirname(file), `.${randomUUID()}${path.extname(file)}`);
  write(unfinished);
  renameSync(unfinished, file);
}

export const writeJson = (file: string, value: unknown) =>
  writeWhole(file, (unfinished) => writeFileSync(unfinished, JSON.stringify(value)));

export async function cached<Value>(name: string, compute: () => Promise<Value>): Promise<Value> {
  const file = cachePath(`${name}.json`);
  if (!existsSync(file)) writeJson(file, await compute());
  return JSON.parse(readFileSync(file, 'utf8')) as Value;
}
