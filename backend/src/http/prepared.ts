import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { callerHas } from './etags';

/** A large reply that many ask for, written and compressed once. */
export interface Prepared {
  type: string;
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

export async function prepare(text: string, type: string): Promise<Prepared> {
  const plain = Buffer.from(text);
  return { type, plain, gzipped: await promisify(gzip)(plain), etag: `W/"${hash('sha1', plain, 'base64url')}"` };
}

export const prepareJson = (value: unknown) => prepare(JSON.stringify(value), 'application/json');

export function sendPrepared(
  reply: FastifyReply,
  { type, plain, gzipped, etag }: Prepared,
  scope: 'public' | 'private' = 'public',
): FastifyReply {
  const { request } = reply;
  reply.headers({ etag, 'cache-control': `${scope}, no-cache`, vary: 'accept-encoding' });
  if (callerHas(request, etag)) return reply.status(304).send();
  reply.type(`${type}; charset=utf-8`);
  if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return reply.send(plain);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
