import { idParamsSchema, idSchema } from '@mynah/core/api/common';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { sendStored } from '../http/stored-reply';
import { mediaKey } from '../services/media';
import { requirePublished } from '../services/open-access';
import { OUTLETS } from '../services/podcast-addresses';

export function enclosureRoutes(app: App, ctx: Context): void {
  app.route({
    method: ['GET', 'HEAD'],
    url: '/enclosures/:id/:outlet/:pass/:audioId.mp3',
    config: { auth: 'public' },
    schema: {
      summary: "A published episode's audio",
      params: idParamsSchema.extend({ outlet: z.enum(OUTLETS), pass: z.string(), audioId: idSchema }),
    },
    async handler({ params }, reply) {
      const { audioId, audioBytes } = await requirePublished(ctx, params.id, params.pass);
      // Caches must ask each time, so that removing, revoking and going private take effect at once.
      const cacheControl = `${params.pass === 'public' ? 'public' : 'private'}, no-cache`;
      // An app that read the feed before the audio was updated still gets the episode.
      if (params.audioId !== audioId) return reply.header('cache-control', cacheControl).redirect(`${audioId}.mp3`);

      const file = { key: mediaKey(audioId), bytes: audioBytes, contentType: 'audio/mpeg' };
      return sendStored(reply, ctx.integrations.storage, { ...file, version: audioId, cacheControl });
    },
  });
}
