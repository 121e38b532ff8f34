import type { FastifyRequest } from 'fastify';
import fresh from 'fresh';

/** Goes by If-None-Match alone, because `fetch` adds "Cache-Control: no-cache" to every request that sets it. */
export const callerHas = ({ headers }: FastifyRequest, etag: string) =>
  fresh({ 'if-none-match': headers['if-none-match'] }, { etag });
