import type { FastifyError, FastifyReply } from 'fastify';
import type { Settings } from '../config/settings';
import { ApiError } from '../errors';
import { SCRIPT_HASH } from '../pages/site/document';
import { wordsFor } from '../pages/site/language';
import { missingPage } from '../pages/site/missing-page';
import type { App } from './app';
import { prepare, sendPrepared } from './prepared';

export const sendPage = async (reply: FastifyReply, page: string) =>
  sendPrepared(reply, await prepare(page, 'text/html'));

/** For routes that people open in a browser: a page runs no script but its own, and a wrong address gets a page too. */
export function answerWithPages(app: App, { publicUrl }: Settings, { framedAnywhere = false } = {}): void {
  const policy = [
    `default-src 'self' ${publicUrl}`,
    `script-src 'sha256-${SCRIPT_HASH}'`,
    "style-src 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    ...(framedAnywhere ? [] : ["frame-ancestors 'self'"]),
  ].join('; ');
  app.addHook('onRequest', async (_request, reply) => void reply.header('content-security-policy', policy));

  app.setErrorHandler((error: FastifyError, { headers }, reply) => {
    const status = error instanceof ApiError ? error.status : error.validation && 404;
    if (status !== 404 && status !== 410) throw error;
    // The reader's language, since a private show's own would give it away.
    const words = wordsFor(...(headers['accept-language']?.match(/[\w-]+/g) ?? []));
    return reply
      .status(status)
      .header('cache-control', 'no-store')
      .type('text/html; charset=utf-8')
      .send(missingPage(words));
  });
}
