import type { App } from './app';

/** A parameter that is left empty, as in `/shows?category=&language=hi&page=`, counts as not given. */
export function ignoreBlankParameters(app: App): void {
  app.addHook('preValidation', (request, _reply, done) => {
    request.query = Object.fromEntries(Object.entries(request.query ?? {}).filter(([, value]) => value !== ''));
    done();
  });
}
