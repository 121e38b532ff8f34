import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabasesStartingWith } from '@mynah/dev/database';
import type { TestProject } from 'vitest/node';
import { createLog } from '../../src/config/log';
import { readSettings } from '../../src/config/settings';
import { openDatabase } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { TEST_ENVIRONMENT } from './environment';

/** Migrates one database for the run, which each test server copies. Its name is random, so runs can overlap. */
export default async function setup(project: TestProject) {
  const template = `mynah_test_${randomBytes(4).toString('hex')}`;
  const dropAll = () => dropDatabasesStartingWith(template);

  const settings = readSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: await createDatabase(template) });
  const log = createLog('error');
  const db = openDatabase(settings, log);
  try {
    await migrate({ settings, log, db }).finally(() => db.destroy());
  } catch (error) {
    await dropAll();
    throw error;
  }

  const scratchDir = await mkdtemp(path.join(tmpdir(), 'mynah-test-'));
  project.provide('templateDatabase', template);
  project.provide('scratchDir', scratchDir);
  return async () => void (await Promise.all([dropAll(), rm(scratchDir, { recursive: true })]));
}
