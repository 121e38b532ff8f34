/** Writes a Brotli and a gzip copy beside each text file and font in a folder, for the server to send as they are. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const [folder] = process.argv.slice(2);
const names = (await readdir(folder, { recursive: true })).filter((name) => /\.(html|js|css|json|svg|ttf)$/.test(name));

await Promise.all(
  names.map(async (name) => {
    const file = path.join(folder, name);
    const content = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  }),
);
