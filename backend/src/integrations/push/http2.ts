import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { MINUTE, SECOND } from '../../time';

const PATIENCE_MS = 20 * SECOND;
/** Shorter than routers remember a silent connection. */
const IDLE_MS = 4 * MINUTE;

function open(origin: string): ClientHttp2Session {
  // APNs allows one request at a time until it has seen a valid token, and then says how many.
  const session = connect(origin, { peerMaxConcurrentStreams: 1 });
  // Each request under way gets the error too.
  session.on('error', () => {});
  session.setTimeout(IDLE_MS, () => session.close());
  session.unref();
  return session;
}

/** Posts JSON over one lasting HTTP/2 connection, which `fetch` does not speak. */
export function http2Poster(origin: string) {
  let current: ClientHttp2Session | undefined;

  return async (path: string, headers: OutgoingHttpHeaders, body: object) => {
    if (!current || current.closed || current.destroyed) current = open(origin);
    const session = current;
    const signal = AbortSignal.timeout(PATIENCE_MS);
    try {
      const request = session.request({ ...headers, ':method': 'POST', ':path': path }, { signal });
      request.end(JSON.stringify(body));
      let status: number | undefined;
      request.once('response', (reply) => (status = reply[':status']));
      const answer = await text(request);
      if (!status) throw new Error('The connection closed with no answer.');
      return { status, body: answer };
    } catch (error) {
      if (signal.aborted) session.destroy();
      throw error;
    }
  };
}
