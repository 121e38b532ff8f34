/** A migrated database and a data folder that hold the bundled sounds. Each journey's server starts from a copy. */
import { randomBytes } from 'node:crypto';
import { cp, mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabasesStartingWith } from '@mynah/dev/database';
import { startLocalServer } from '@mynah/dev/local-server';

const unique = () => randomBytes(4).toString('hex');

// Workers inherit the variable, and so share the name.
const TEMPLATE = (process.env.JOURNEYS_TEMPLATE ??= `mynah_journeys_${unique()}`);

/** A path in a folder that lasts as long as the run. */
export const scratchPath = (name = '') => path.join(tmpdir(), TEMPLATE, name);

export async function removeTemplate() {
  await Promise.all([dropDatabasesStartingWith(TEMPLATE), rm(scratchPath(), { recursive: true, force: true })]);
}

export async function createTemplate() {
  await mkdir(scratchPath());
  const env = { DATABASE_URL: await createDatabase(TEMPLATE), DATA_DIR: scratchPath('template') };
  await (await startLocalServer({ env })).stop();
}

/** Returns the settings that name the copy. */
export async function copyTemplate() {
  const name = unique();
  await cp(scratchPath('template'), scratchPath(name), { recursive: true });
  return { DATABASE_URL: await createDatabase(`${TEMPLATE}_${name}`, TEMPLATE), DATA_DIR: scratchPath(name) };
}
