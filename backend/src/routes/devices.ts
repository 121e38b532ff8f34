import { deviceSchema, deviceTokenSchema } from '@mynah/core/api/devices';
import type { Context } from '../context';
import type { App } from '../http/app';
import { bearerToken } from '../http/authentication';
import { NO_CONTENT } from '../http/schemas';
import { forgetDevice, pushPlatforms, registerDevice } from '../services/listening/devices';

export function deviceRoutes(app: App, ctx: Context): void {
  app.get(
    '/devices/platforms',
    {
      config: { auth: 'public' },
      schema: { summary: 'The platforms that can be notified', response: { 200: deviceSchema.shape.platform.array() } },
    },
    () => pushPlatforms(ctx),
  );

  app.post(
    '/devices',
    { schema: { summary: 'Notify this device until the session ends', body: deviceSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await registerDevice(ctx, bearerToken(request)!, request.body);
      return reply.status(204).send();
    },
  );

  // Open, because a phone that signed out with no connection has only its push token left to show.
  app.delete(
    '/devices',
    {
      config: { auth: 'public' },
      schema: { summary: 'Stop notifying a device', body: deviceTokenSchema, response: NO_CONTENT },
    },
    async ({ body }, reply) => {
      await forgetDevice(ctx, body.token);
      return reply.status(204).send();
    },
  );
}
