/** The production build in processes of its own, for the release tests and the benchmarks. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { createDatabase, dropDatabase } from '@mynah/dev/database';
import { LOCAL_ENVIRONMENT } from '@mynah/dev/environment';
import { freePort } from '@mynah/dev/free-port';
import { startInbox } from '@mynah/dev/inbox/smtp';
import { createClient, ok } from '../../backend/test/support/client';

export const ROOT = join(import.meta.dirname, '../..');

type Variables = Record<string, string>;

/** A test or a benchmark, as the owner of what it starts. */
export interface Scope {
  /** Empty at the start, and removed at the end. */
  folder: string;
  /** Runs a step at the end, however that comes. The last one added runs first. */
  afterwards: (step: () => unknown) => void;
}

/** Asks until there is an answer, often at first, so that neither the delay nor the asking weighs on a timing. */
export async function until<Answer>(ask: () => Promise<Answer | false | undefined>): Promise<Answer> {
  for (const start = performance.now(); ; await setTimeout(40 + (performance.now() - start) / 50)) {
    const answer = await ask();
    if (answer) return answer;
  }
}

/** Runs a command that starts Mynah, with no variables but these and PATH, until it says that it has started. */
export async function launch(scope: Scope, [command, ...args]: string[], cwd: string, env: Variables = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), (await ended)[0]);
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  scope.afterwards(stop);

  const log: any[] = [];
  createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));
  await until(async () => {
    if (!isRunning()) throw new Error('The server did not start.');
    return log.some(({ msg }) => msg === 'started');
  });
  return { pid: child.pid!, log, stop, isRunning };
}

/**
 * The root of a copy of the built server, with only these other folders of the project beside it. With the sound
 * library there, each new database would take a minute to measure it.
 */
export async function serverAlone({ folder }: Scope, beside: string[] = []) {
  const root = join(folder, 'app');
  for (const path of ['package.json', 'backend/dist']) {
    await cp(join(ROOT, path), join(root, path), { recursive: true });
  }
  for (const path of ['node_modules', 'backend/node_modules', ...beside]) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    await symlink(join(ROOT, path), join(root, path));
  }
  return root;
}

async function newDatabase(scope: Scope) {
  const name = `mynah_built_${randomBytes(4).toString('hex')}`;
  scope.afterwards(() => dropDatabase(name));
  return createDatabase(name);
}

/** What the machines of one installation share: a database, a mail server and an address, which the first one has. */
export async function createSite(scope: Scope, settings: Variables = {}, root = ROOT) {
  const [inbox, port] = await Promise.all([startInbox(), freePort()]);
  scope.afterwards(inbox.close);
  const url = `http://127.0.0.1:${port}`;
  const guest = createClient(url);
  const env = {
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: settings.DATABASE_URL ?? (await newDatabase(scope)),
    PUBLIC_URL: url,
    PORT: `${port}`,
    SMTP_URL: inbox.smtpUrl,
    ...settings,
  };
  let machines = 0;

  /** A process with a port and a disk of its own. Given an earlier machine's `env`, it is that machine restarted. */
  async function startMachine(part?: 'api' | 'worker', given: Variables = {}) {
    const PORT = `${machines++ === 0 ? port : await freePort()}`;
    const own = { ...env, PORT, DATA_DIR: join(scope.folder, `data-${PORT}`), ...given };
    const running = await launch(scope, [process.execPath, 'backend/dist/main.js', ...(part ? [part] : [])], root, own);
    return { ...running, env: own, url: `http://127.0.0.1:${own.PORT}` };
  }

  async function signIn(email = `${randomBytes(4).toString('hex')}@example.com`) {
    await ok(guest.post('/auth/code', { email }));
    const { token, user } = await ok(guest.post('/auth/signin', { email, code: inbox.latestTo(email)!.code }));
    return { ...createClient(url, token), url, token, user };
  }

  return { url, env, inbox, guest, signIn, startMachine };
}

export type Site = Awaited<ReturnType<typeof createSite>>;
export type Machine = Awaited<ReturnType<Site['startMachine']>>;
