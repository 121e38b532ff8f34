/** Stands in for Podcast Index's API and Apple's search on a local port, as their documentation describes them. */
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';

const KEY = 'TESTKEY';
const SECRET = 'test$secret';

function isSigned(headers: IncomingHttpHeaders) {
  const date = String(headers['x-auth-date']);
  return (
    headers['x-auth-key'] === KEY &&
    /^\d+$/.test(date) &&
    Math.abs(Number(date) - Date.now() / 1000) < 180 &&
    headers.authorization === createHash('sha1').update(`${KEY}${SECRET}${date}`).digest('hex') &&
    headers['user-agent']?.startsWith('Mynah/')
  );
}

export async function startDirectories() {
  const state = {
    /** Podcast Index's feeds, by address. */
    feeds: new Map<string, { id: number; dead: number; episodeCount: number }>(),
    appleShows: [] as Record<string, string>[],
    /** Given in place of every answer. */
    fault: undefined as [number, unknown] | undefined,
    calls: [] as string[],
  };

  function answer({ pathname, searchParams: query }: URL, headers: IncomingHttpHeaders): [number, unknown] {
    if (pathname === '/search') {
      const podcasts = query.get('media') === 'podcast' ? state.appleShows : [];
      const results = podcasts.filter(({ collectionName }) => collectionName === query.get('term'));
      return [200, { resultCount: results.length, results }];
    }
    if (!isSigned(headers)) return [401, 'Authorization header value either not set or blank.'];
    const url = query.get('url')!;
    const feed = state.feeds.get(url);
    if (pathname === '/api/1.0/podcasts/byfeedurl') {
      return feed ? [200, { status: 'true', feed }] : [400, { status: 'false', feed: [], description: 'Not found.' }];
    }
    if (pathname !== '/api/1.0/add/byfeedurl') return [404, 'No such call.'];
    if (feed) return [302, { status: 'true', feedId: feed.id, existed: 'true' }];
    state.feeds.set(url, { id: state.feeds.size + 1, dead: 0, episodeCount: 0 });
    return [200, { status: 'true', feedId: state.feeds.size, existed: 'false', description: 'Feed added.' }];
  }

  const server = createServer((request, response) => {
    state.calls.push(request.url!);
    const [status, body] = state.fault ?? answer(new URL(request.url!, 'http://127.0.0.1'), request.headers);
    response.writeHead(status, { 'content-type': 'text/javascript; charset=utf-8' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as any).port}`;

  return Object.assign(state, {
    env: {
      PODCAST_INDEX_URL: `${url}/api/1.0/`,
      PODCAST_INDEX_KEY: KEY,
      PODCAST_INDEX_SECRET: SECRET,
      APPLE_SEARCH_URL: `${url}/search`,
    },
    close: () => server.close().closeAllConnections(),
  });
}
