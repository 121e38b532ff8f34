import type { FastifyReply, FastifyRequest } from 'fastify';
import { pause, SECOND } from '../time';
import type { App } from './app';

const LONGEST_WAIT_MS = 10 * SECOND;
const LOOK_EVERY_MS = 10;

/**
 * Fastify closes once its connections have, but a request goes on after its caller has left, and needs the database.
 * Call this before adding any other hook.
 */
export function finishRequestsOnClose(app: App): void {
  const working = new Set<FastifyRequest | Promise<unknown>>();

  app.addHook('onRequest', (request, _reply, done) => {
    working.add(request);
    done();
  });
  // A body that was cut off never ends, so reading one is not counted as work.
  function endHooks(request: FastifyRequest, _reply: FastifyReply, _payload: unknown, done: () => void) {
    working.delete(request);
    done();
  }
  app.addHook('preParsing', endHooks).addHook('onSend', endHooks);

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const result = handler.call(this, request, reply);
      if (result instanceof Promise) {
        working.add(result);
        const end = () => working.delete(result);
        result.then(end, end);
      }
      return result;
    };
  });

  app.addHook('onClose', async () => {
    const deadline = AbortSignal.timeout(LONGEST_WAIT_MS);
    while (working.size > 0 && !deadline.aborted) await pause(LOOK_EVERY_MS, deadline);
  });
}
