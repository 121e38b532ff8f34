import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '@mynah/backend/config/log';
import { readSettings } from '@mynah/backend/config/settings';
import { openPool } from '@mynah/backend/db/database';
import { onTestFinished } from 'vitest';
import { createSite, ROOT, type Scope } from '../../support/built-server';

export async function testScope(): Promise<Scope> {
  const folder = await mkdtemp(join(tmpdir(), 'mynah-release-'));
  const afterwards = (step: () => unknown) => onTestFinished(async () => void (await step()));
  afterwards(() => rm(folder, { recursive: true, force: true }));
  return { folder, afterwards };
}

/** A copy of the built server with no sounds beside it, since each new database would take minutes to measure them. */
async function serverAlone({ folder }: Scope) {
  const root = join(folder, 'app');
  for (const path of ['package.json', 'backend/dist'])
    await cp(join(ROOT, path), join(root, path), { recursive: true });
  for (const path of ['node_modules', 'backend/node_modules']) await symlink(join(ROOT, path), join(root, path));
  return root;
}

/** An installation that lasts for this test, with no machine started yet. */
export async function testSite(settings?: Record<string, string>) {
  const scope = await testScope();
  const site = await createSite(scope, settings, await serverAlone(scope));
  const pool = openPool(readSettings({ ...site.env, DATA_DIR: scope.folder }), createLog('silent'), 3);
  scope.afterwards(() => pool.end());
  const query = async (statement: string) => (await pool.query(statement)).rows;
  return { ...site, folder: scope.folder, pool, query };
}

export type TestSite = Awaited<ReturnType<typeof testSite>>;
