import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { TestServer } from './server';

/** A manifest's entry for the file `<id>.wav`. */
export const clipEntry = (id: string, fields: object = {}) => ({
  id,
  name: id,
  kind: 'sfx',
  category: 'everyday',
  licence: 'CC0',
  file: `${id}.wav`,
  ...fields,
});

/** Writes a pack into a new folder, and returns that. A manifest that is not a Buffer is written as JSON. */
export async function writePack(server: TestServer, manifest: object, files: Record<string, Buffer | string> = {}) {
  const folder = await mkdtemp(join(server.env.DATA_DIR, 'pack-'));
  const all = { ...files, 'manifest.json': Buffer.isBuffer(manifest) ? manifest : JSON.stringify(manifest) };
  for (const [name, content] of Object.entries(all)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  return folder;
}
