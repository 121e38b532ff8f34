/** Runs @tus/server inside a Fastify route, so that uploads get the same sign-in, limits and errors as every call. */
import type { IncomingMessage } from 'node:http';
import { finished, PassThrough } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { ERRORS, Server, type DataStore } from '@tus/server';
import type { FastifyReply } from 'fastify';
import { ApiError, notFound } from '../errors';
import { isLostUpload } from '../integrations/storage/storage';

interface Exchange {
  method: 'POST' | 'HEAD' | 'PATCH';
  store: DataStore;
  key: string;
  /** Stops the reading. What has arrived by then is kept. */
  signal: AbortSignal;
  /** Runs once a creation request is found valid, before anything is stored. */
  beforeCreate?: () => Promise<void>;
}

export const wrongOffset = () =>
  new ApiError(409, 'wrong_offset', 'The upload is at another offset. Ask for it with HEAD, and resume from there.');

const badRequest = (status: number, text: string) =>
  new ApiError(status, 'bad_request', text.trim().replace(/\.?$/, '.'));

function explain(error: Error | { status_code: number; body: string }): Error {
  if (isLostUpload(error)) return notFound('upload');
  if (!('status_code' in error)) return error;
  if (error === ERRORS.INVALID_OFFSET) return wrongOffset();
  if (error.status_code === 413) return badRequest(413, 'More bytes were sent than Upload-Length announced');
  if (error.status_code !== 500) return badRequest(400, error.body);
  return new ApiError(503, 'unavailable', 'The upload could not be stored. Try again shortly.');
}

/** The request's body, which simply ends where the connection drops, so that the store keeps it. */
function bodyUntilCut(incoming: IncomingMessage, signal: AbortSignal): PassThrough {
  const body = incoming.pipe(new PassThrough());
  const cut = () => {
    incoming.unpipe(body);
    body.end();
  };
  finished(incoming, cut);
  if (signal.aborted) cut();
  signal.addEventListener('abort', cut);
  return body;
}

/** Sets the reply's status and headers without sending it, and returns how many bytes the upload now has. */
export async function exchangeTus(reply: FastifyReply, { method, store, key, signal, beforeCreate }: Exchange) {
  const { headers, raw } = reply.request;
  const tus = new Server({
    path: '/',
    datastore: store,
    namingFunction: () => key,
    getFileIdFromRequest: () => key,
    // The stores would act on some metadata, such as `contentEncoding`, so none is handed on.
    async onUploadCreate() {
      await beforeCreate?.();
      return { metadata: {} };
    },
    onResponseError: (_, error) => Promise.reject(explain(error)),
  });
  const body = method === 'HEAD' ? null : ReadableStream.from(bodyUntilCut(raw, signal));
  try {
    const init = { method, headers: headers as Record<string, string>, body, duplex: 'half' as const };
    const response = await tus.handleWeb(new Request(`tus:/${key}`, init));
    if (!response.ok) throw badRequest(response.status, await response.text());
    const offset = Number(response.headers.get('upload-offset'));
    reply.status(response.status).header('upload-offset', offset);
    return offset;
  } finally {
    // A sender who is still writing hears a refusal only if the rest is read.
    raw.unpipe().resume();
    if (signal.aborted) reply.header('connection', 'close');
  }
}
