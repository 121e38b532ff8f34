import { readdir } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '../errors';
import { DAY } from '../time';
import type { App } from './app';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED = /[0-9a-f]{32}/;

/** A missing call or file must not be answered with the app's page. */
const NOT_A_SCREEN = /^api(\/|$)|\.\w+$/;

async function filesIn(folder: string): Promise<Set<string>> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
  return new Set(files.map((file) => path.relative(folder, file).replaceAll(path.sep, '/')));
}

/** Serves the exported web app. Any address that no route or file has is one of its screens. */
export async function serveWebApp(app: App, folder: string): Promise<void> {
  const files = await filesIn(folder);
  await app.register(fastifyStatic, { root: folder, serve: false, preCompressed: true });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { auth: 'public' }, schema: { hide: true } },
    ({ params }, reply) => {
      const wanted = params['*'];
      if (!files.has(wanted) && NOT_A_SCREEN.test(wanted)) throw notFound('address');

      const file = files.has(wanted) ? wanted : 'index.html';
      const caching = HASHED.test(file) ? { maxAge: 365 * DAY, immutable: true } : { maxAge: 0 };
      return reply.header('vary', 'accept-encoding').sendFile(file, caching);
    },
  );
}
