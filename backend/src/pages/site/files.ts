import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** By its package's name, which holds both in the sources and in the bundled server. */
export const packagedFile = (name: string) => createRequire(import.meta.url).resolve(name);

export const packagedText = (name: string) => readFileSync(packagedFile(name), 'utf8');

export const asset = (name: string) => packagedText(`@mynah/backend/assets/${name}`).replace(/\r?\n\s*/g, '\n');
