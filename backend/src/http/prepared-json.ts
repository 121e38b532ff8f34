import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { callerHas } from './etags';

/** A large reply that is the same for everyone, written and compressed once. */
export interface PreparedJson {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

export async function prepareJson(value: unknown): Promise<PreparedJson> {
  const plain = Buffer.from(JSON.stringify(value));
  return { plain, gzipped: await promisify(gzip)(plain), etag: `W/"${hash('sha1', plain, 'base64url')}"` };
}

export function sendPrepared(reply: FastifyReply, { plain, gzipped, etag }: PreparedJson): FastifyReply {
  const { request } = reply;
  reply.headers({ etag, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
  if (callerHas(request, etag)) return reply.status(304).send();
  reply.type('application/json; charset=utf-8');
  if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return reply.send(plain);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
