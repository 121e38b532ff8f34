import { extname } from 'node:path';
import { idSchema, line } from '@mynah/core/api/common';
import { sourceIdOf } from '@mynah/core/arrangement/source-url';
import { z } from 'zod';
import type { Context } from '../context';
import type { MediaRow } from '../db/tables/media';
import { ApiError, notFound } from '../errors';
import type { App } from '../http/app';
import { savedAs } from '../http/saved-as';
import { sendStored } from '../http/stored-reply';
import { findMedia, mediaKey, previewKey } from '../services/media/media';
import { requireMedia } from '../services/media/media-access';
import { fileNameOf, isPublic, isSignedFor, previewNameOf, type Signed } from '../services/media/media-addresses';
import { SECOND } from '../time';

/** Refuses an address that is not, or no longer, good for this audio. */
function cacheControlFor(ctx: Context, media: MediaRow, signed: Signed): string {
  if (isPublic(media)) return 'public, max-age=31536000, immutable';
  if (!isSignedFor(ctx, media.id, signed)) throw notFound('audio');
  const secondsLeft = Math.floor((signed.expires ?? 0) - ctx.now().getTime() / SECOND);
  if (secondsLeft <= 0) throw new ApiError(403, 'address_expired', 'This address has expired. Ask for a new one.');
  return `private, max-age=${secondsLeft}, immutable`;
}

function fileNamed(name: string, media: MediaRow) {
  const { id, bytes, contentType, previewBytes } = media;
  if (name === fileNameOf(media)) return { key: mediaKey(id), bytes, contentType };
  if (name === previewNameOf(media) && previewBytes !== null) {
    return { key: previewKey(id), bytes: previewBytes, contentType: 'audio/mpeg' };
  }
  throw notFound('audio');
}

export function audioRoutes(app: App, ctx: Context): void {
  app.route({
    method: ['GET', 'HEAD'],
    url: '/audio/:name',
    config: { auth: 'public' },
    schema: {
      summary: 'Audio, at an address that another call gave',
      params: z.object({ name: z.string() }),
      querystring: z.object({
        expires: z.coerce.number().int().optional(),
        signature: z.string().optional(),
        holder: idSchema.optional(),
        download: line(200).optional().describe('A title to save the file under'),
      }),
    },
    async handler({ params: { name }, query }, reply) {
      const id = sourceIdOf(`/audio/${name}`);
      const media = id === undefined ? undefined : await findMedia(ctx, id);
      if (media?.status !== 'ready') throw notFound('audio');
      const cacheControl = cacheControlFor(ctx, media, query);
      if (query.holder) await requireMedia(ctx, { id: query.holder }, media.id);
      if (query.download) reply.header('content-disposition', savedAs(query.download, extname(name)));
      return sendStored(reply, ctx.integrations.storage, { ...fileNamed(name, media), version: name, cacheControl });
    },
  });
}
