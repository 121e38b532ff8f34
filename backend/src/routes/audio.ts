import { extname } from 'node:path';
import { line } from '@mynah/core/api/common';
import { sourceIdOf } from '@mynah/core/arrangement/source-url';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Context } from '../context';
import type { MediaRow } from '../db/tables/media';
import { ApiError, notFound } from '../errors';
import type { App } from '../http/app';
import { sendStored } from '../http/stored-reply';
import { findMedia, mediaKey, previewKey } from '../services/media';
import { fileNameOf, isPublic, isSignedFor, previewNameOf, type Signed } from '../services/media-addresses';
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

/** The extension is always the file's own, and characters that some file system refuses are left out. */
function savedAs(title: string, name: string): string {
  const fileName = (title.replace(/[\\/:*?"<>|\s]+/g, ' ').trim() || 'audio') + extname(name);
  return contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/g, '_') });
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
        download: line(200).optional().describe('A title to save the file under'),
      }),
    },
    async handler({ params: { name }, query }, reply) {
      const id = sourceIdOf(`/audio/${name}`);
      const media = id === undefined ? undefined : await findMedia(ctx, id);
      if (media?.status !== 'ready') throw notFound('audio');
      const cacheControl = cacheControlFor(ctx, media, query);
      if (query.download) reply.header('content-disposition', savedAs(query.download, name));
      return sendStored(reply, ctx.integrations.storage, { ...fileNamed(name, media), version: name, cacheControl });
    },
  });
}
