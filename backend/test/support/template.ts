import { randomBytes } from 'node:crypto';
import { createDatabase, databasesStartingWith, dropDatabase } from '@mynah/dev/database';
import type { TestProject } from 'vitest/node';
import { createLog } from '../../src/config/log';
import { readSettings } from '../../src/config/settings';
import { openDatabase } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { TEST_ENVIRONMENT } from './environment';

/** Migrates one database for the run, which each test server copies. Its name is random, so runs can overlap. */
export default async function setup(project: TestProject) {
  const template = `mynah_test_${randomBytes(4).toString('hex')}`;
  const dropAll = async () => void (await Promise.all((await databasesStartingWith(template)).map(dropDatabase)));

  const settings = readSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: await createDatabase(template) });
  const log = createLog('error');
  const db = openDatabase(settings, log);
  try {
    await migrate({ settings, log, db }).finally(() => db.destroy());
  } catch (error) {
    await dropAll();
    throw error;
  }

  project.provide('templateDatabase', template);
  return dropAll;
}
