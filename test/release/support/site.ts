import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createLog } from '@mynah/backend/config/log';
import { readSettings } from '@mynah/backend/config/settings';
import { openPool } from '@mynah/backend/db/database';
import { onTestFinished } from 'vitest';
import { createSite, serverAlone, type Scope } from '../../support/built-server';

export async function testScope(): Promise<Scope> {
  const folder = await mkdtemp(join(tmpdir(), 'mynah-release-'));
  const afterwards = (step: () => unknown) => onTestFinished(async () => void (await step()));
  afterwards(() => rm(folder, { recursive: true, force: true }));
  return { folder, afterwards };
}

/** An installation that lasts for this test, with no machine started yet. */
export async function testSite(settings?: Record<string, string>) {
  const scope = await testScope();
  const root = await serverAlone(scope);
  const site = await createSite(scope, settings, root);
  const env = { ...site.env, PATH: process.env.PATH, DATA_DIR: scope.folder };
  const admin = (...args: string[]) =>
    promisify(execFile)(process.execPath, ['backend/dist/admin.js', ...args], { cwd: root, env });
  const pool = openPool(readSettings(env), createLog('silent'), 3);
  scope.afterwards(() => pool.end());
  const query = async (statement: string) => (await pool.query(statement)).rows;
  const dueJobs = () =>
    query('select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or attempts > 0');

  /** The API and a worker as two processes on one disk. Returns the worker. */
  async function startApart() {
    const { DATA_DIR } = (await site.startMachine('api')).env;
    return site.startMachine('worker', { DATA_DIR });
  }

  return { ...site, folder: scope.folder, admin, pool, query, dueJobs, startApart };
}

export type TestSite = Awaited<ReturnType<typeof testSite>>;
