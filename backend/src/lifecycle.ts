import { access, constants, mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { openCountries } from './analytics/countries';
import { requireFfmpeg } from './audio/ffmpeg';
import type { Context } from './context';
import { unreachableDatabase } from './db/faults';
import { migrate } from './db/migrate';
import { OperatorError } from './errors';
import type { Routes } from './http/app';
import { startWorker } from './jobs/worker';
import { buildServer } from './server';
import { SECOND } from './time';

/** How long a request may go on once the server is stopping. Uploads and players resume where they were cut. */
const LAST_REQUESTS_MS = 10 * SECOND;

interface Parts {
  api: boolean;
  worker: boolean;
  webDir?: string;
  /** Served beside the API's own. */
  routes?: Routes[];
}

interface Running {
  stop: () => Promise<void>;
}

/** Checks what Mynah needs of this machine, and migrates the database. */
export async function prepare(ctx: Context): Promise<void> {
  const { databaseUrl, dataDir } = ctx.settings;
  await requireFfmpeg().catch((cause: Error) => {
    throw new OperatorError(cause.message, { cause });
  });
  await sql`select 1`.execute(ctx.db).catch((cause: Error) => {
    throw unreachableDatabase(databaseUrl, cause);
  });
  try {
    await mkdir(dataDir, { recursive: true });
    await access(dataDir, constants.W_OK);
  } catch (cause) {
    throw new OperatorError(`Cannot write to ${dataDir}: set DATA_DIR to a folder that this user owns.`, { cause });
  }
  await openCountries(ctx.settings).catch((cause: Error) => {
    throw new OperatorError('Cannot read the country data: set COUNTRY_DATABASE to an MMDB file.', { cause });
  });
  await migrate(ctx);
}

async function startApi(ctx: Context, { webDir, routes }: Parts): Promise<Running> {
  const { host, port } = ctx.settings;
  const app = await buildServer(ctx, webDir, routes);
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${cause.code}): set another HOST or PORT.`, { cause });
  });
  return {
    async stop() {
      const deadline = setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_MS);
      await app.close();
      clearTimeout(deadline);
    },
  };
}

/** Starts the chosen parts on a prepared context. Stopping lets work in hand finish, then closes the database. */
export async function start(ctx: Context, parts: Parts): Promise<Running> {
  const api = parts.api ? await startApi(ctx, parts) : undefined;
  const worker = parts.worker ? startWorker(ctx) : undefined;
  return {
    async stop() {
      await Promise.all([api?.stop(), worker?.stop()]);
      await ctx.db.destroy();
    },
  };
}
