import { idParamsSchema } from '@mynah/core/api/common';
import { clipSchema, newSoundSchema, soundChangeSchema } from '@mynah/core/api/library';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { changeSound, deleteSound, listSounds, saveSound } from '../services/library/saved-sounds';

export function savedSoundRoutes(app: App, ctx: Context): void {
  app.get(
    '/sounds',
    { schema: { summary: 'Your own sounds, newest first', response: { 200: z.array(clipSchema) } } },
    ({ user }) => listSounds(ctx, user.id),
  );

  app.post(
    '/sounds',
    { schema: { summary: 'Save an upload as a sound', body: newSoundSchema, response: { 201: clipSchema } } },
    async ({ user, body }, reply) => reply.status(201).send(await saveSound(ctx, user.id, body)),
  );

  app.patch(
    '/sounds/:id',
    {
      schema: {
        summary: "Change a sound's name or kind",
        params: idParamsSchema,
        body: soundChangeSchema,
        response: { 200: clipSchema },
      },
    },
    ({ user, params, body }) => changeSound(ctx, user.id, params.id, body),
  );

  app.delete(
    '/sounds/:id',
    { schema: { summary: 'Remove a sound', params: idParamsSchema, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deleteSound(ctx, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
