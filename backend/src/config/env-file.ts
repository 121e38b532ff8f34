import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** Fills in what the environment lacks. Node's own loader takes a byte order mark for part of the first setting's name. */
export function loadEnvFile(path: string): void {
  if (!existsSync(path)) return;
  const saved = parseEnv(new TextDecoder().decode(readFileSync(path)));
  Object.assign(process.env, { ...saved, ...process.env });
}
