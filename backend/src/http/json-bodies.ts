import { ApiError } from '../errors';
import type { App } from './app';

/** Many clients label a call that has no body as JSON or as a form, and Fastify by itself refuses both. */
export function readJsonBodies(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parse(request, body, done),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, { length }, done) =>
    done(length ? new ApiError(415, 'bad_request', 'Send JSON, with Content-Type: application/json.') : null),
  );
}
