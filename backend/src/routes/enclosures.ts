import { hash } from 'node:crypto';
import { idParamsSchema, idSchema } from '@mynah/core/api/common';
import { z } from 'zod';
import { DeliveryLog } from '../analytics/delivery-log';
import { retitling } from '../audio/mp3/tags';
import type { Context } from '../context';
import type { App } from '../http/app';
import { originOf } from '../http/origin';
import { sendStored } from '../http/stored-reply';
import type { ByteRange } from '../integrations/storage/storage';
import { mediaKey } from '../services/media/media';
import { requirePublished } from '../services/open-access';
import { OUTLETS } from '../services/hosting/podcast-addresses';

/** Players ask for this much to learn whether ranges work. */
const PROBE_BYTES = 2;

export function enclosureRoutes(app: App, ctx: Context): void {
  const deliveries = new DeliveryLog(ctx);
  app.addHook('onClose', () => deliveries.close());

  app.route({
    method: ['GET', 'HEAD'],
    url: '/enclosures/:id/:outlet/:pass/:audioId.mp3',
    config: { auth: 'public' },
    schema: {
      summary: "A published episode's audio",
      params: idParamsSchema.extend({ outlet: z.enum(OUTLETS), pass: z.string(), audioId: idSchema }),
    },
    async handler(request, reply) {
      const { params } = request;
      const asked = { ...originOf(request), episodeId: params.id, outlet: params.outlet, at: ctx.now() };
      const { podcastId, audioId, audioBytes, titles } = await requirePublished(ctx, params.id, params.pass);
      // Caches must ask each time, so that removing, revoking and going private take effect at once.
      const cacheControl = `${params.pass === 'public' ? 'public' : 'private'}, no-cache`;
      // An app that read the feed before the audio was updated still gets the episode.
      if (params.audioId !== audioId) return reply.header('cache-control', cacheControl).redirect(`${audioId}.mp3`);

      function onSent(range: ByteRange) {
        // Our own app reports its plays itself.
        if (params.outlet === 'app' || range.end - range.start < PROBE_BYTES) return;
        deliveries.add({ ...asked, podcastId, ranges: [range] });
      }
      // Most episodes get their title after the merge.
      const overlay = retitling(titles);
      const version = `${audioId}-${hash('sha256', overlay.bytes).slice(0, 8)}`;
      const file = { key: mediaKey(audioId), bytes: audioBytes, contentType: 'audio/mpeg', overlay, version };
      return sendStored(reply, ctx.integrations.storage, { ...file, cacheControl, onSent });
    },
  });
}
