import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase } from '@mynah/dev/database';
import { reservePort } from '@mynah/dev/free-port';
import { startInbox } from '@mynah/dev/inbox/smtp';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { afterAll, beforeAll, inject } from 'vitest';
import { createLog, type Log } from '../../src/config/log';
import { readSettings, type Environment } from '../../src/config/settings';
import { createContext } from '../../src/context';
import { openPool } from '../../src/db/database';
import { createIntegrations, type Integrations } from '../../src/integrations/integrations';
import { queueLogger } from '../../src/jobs/logger';
import type { JobName } from '../../src/jobs/payloads';
import { JOBS } from '../../src/jobs/registry';
import { startWorker, taskList } from '../../src/jobs/worker';
import { buildServer } from '../../src/server';
import { startSession } from '../../src/services/accounts/sessions';
import { userWithEmail } from '../../src/services/accounts/users';
import { createClient } from './client';
import { TEST_ENVIRONMENT } from './environment';

interface Options {
  /** Settings, by their variables. Give another server's DATABASE_URL to share its database. */
  env?: Environment;
  integrations?: Partial<Integrations>;
  /** Runs jobs as they are queued. Otherwise they wait for `runJobs()`. */
  worker?: boolean;
  log?: Log;
}

const unique = () => randomBytes(4).toString('hex');

/** A migrated, empty database, dropped when the run ends. */
export function createTestDatabase() {
  const template = inject('templateDatabase');
  return createDatabase(`${template}_${unique()}`, template);
}

/** A clock that keeps ticking from wherever it is put. */
function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (ms: number) => void (offset += ms),
    set: (moment: Date | string) => void (offset = new Date(moment).getTime() - Date.now()),
  };
}

/** The real server on a free port, with a database, a data folder, an SMTP inbox and a clock of its own. */
export async function startServer(options: Options = {}) {
  const inbox = await startInbox();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'mynah-test-'));
  const databaseUrl = options.env?.DATABASE_URL ?? (await createTestDatabase());
  const { port, release } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const own = { DATABASE_URL: databaseUrl, PUBLIC_URL: url, SMTP_URL: inbox.smtpUrl, DATA_DIR: dataDir };
  const env = { ...TEST_ENVIRONMENT, ...own, ...options.env };

  const clock = createClock();
  const settings = readSettings(env);
  const integrations = { ...createIntegrations(settings), ...options.integrations };
  // Through the console, so that a test's log is shown with it when it fails.
  const log = options.log ?? createLog(settings.logLevel, { write: (line) => console.error(line) });
  const ctx = createContext(settings, integrations, { now: clock.now, log });
  const app = await buildServer(ctx);
  await app.ready();
  await release();
  await app.listen({ host: '127.0.0.1', port });
  const worker = options.worker ? startWorker(ctx) : undefined;
  // One connection, so that a job is marked as done before the next of its series is looked for.
  const pgPool = openPool(settings, log, 1);

  return {
    url,
    env,
    ctx,
    app,
    inbox,
    clock,
    /** Calls with nobody signed in. */
    guest: createClient(url),

    /** A client signed in to this account, or to a new one. */
    async signIn(email = `${unique()}@example.com`) {
      const user = await userWithEmail(ctx, email);
      const token = await startSession(ctx, user.id);
      return { ...createClient(url, token), user, token };
    },

    /** Runs every queued job that is due by this server's clock, and those that they queue. */
    async runJobs() {
      await sql`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
        from graphile_worker.jobs where run_at between now() and ${clock.now()}`.execute(ctx.db);
      const logger = queueLogger(ctx.log);
      await runOnce({ pgPool, logger, noHandleSignals: true, taskList: taskList(ctx) });
    },

    /** Runs one job at once, as its schedule would, and throws what it throws. */
    runJob: (name: JobName, payload: any = {}) =>
      JOBS[name].run(ctx, payload, { signal: new AbortController().signal, isLastAttempt: true }),

    async close() {
      await worker?.stop();
      app.server.closeAllConnections();
      await app.close();
      await Promise.all([ctx.db.destroy(), pgPool.end(), inbox.close(), rm(dataDir, { recursive: true, force: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type SignedIn = Awaited<ReturnType<TestServer['signIn']>>;

/** One server for a file or a `describe`. Its fields are there from the first hook or test on. */
export function useServer(options?: Options): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close?.());
  return server;
}
