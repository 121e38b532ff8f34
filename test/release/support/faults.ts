/** Ways to break what a test has itself started. */
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '@mynah/dev/free-port';
import { onTestFinished } from 'vitest';
import type { Machine } from '../../support/built-server';

const run = promisify(execFile);

/** Makes a machine's writes fail part-way, as on a full disk: no file can grow past this size. */
export const limitFileSize = ({ pid }: Machine, bytes: number | 'unlimited') =>
  run('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

export async function liveProcesses() {
  const { stdout } = await run('ps', ['-A', '-o', 'pid=,ppid=,stat=']);
  const all = stdout.split('\n').map((line) => line.trim().split(/\s+/));
  return all.filter(([, , state]) => state?.[0] !== 'Z').map(([pid, parent]) => ({ pid: +pid, parent: +parent }));
}

/** A PostgreSQL server for this test alone. `initdb` and `pg_ctl` must be on PATH. */
export async function startPostgres() {
  const [folder, port] = await Promise.all([mkdtemp(join(tmpdir(), 'mynah-postgres-')), freePort()]);
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid!() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) await run('chown', ['postgres', folder]);
  const tool = (name: string, ...args: string[]) =>
    run('env', [...asOwner, name, '-D', join(folder, 'data'), ...args], { cwd: folder });
  const start = () => tool('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, '--wait', 'start');
  const stop = (mode: string) => tool('pg_ctl', '-m', mode, '--wait', 'stop');

  onTestFinished(async () => {
    await stop('immediate').catch(() => undefined);
    await rm(folder, { recursive: true });
  });
  await tool('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}

export async function largestFileIn(folder: string) {
  const names = await readdir(folder, { recursive: true });
  return Math.max(...(await Promise.all(names.map(async (name) => (await stat(join(folder, name))).size))));
}
