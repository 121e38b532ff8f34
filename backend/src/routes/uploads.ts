import { randomUUID } from 'node:crypto';
import { API_BASE, idParamsSchema } from '@mynah/core/api/common';
import { uploadMetadataSchema, type UploadMetadata } from '@mynah/core/api/media';
import { LIMITS } from '@mynah/core/limits';
import { Metadata, TUS_RESUMABLE } from '@tus/server';
import { z } from 'zod';
import type { Context } from '../context';
import { ApiError } from '../errors';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { exchangeTus, wrongOffset } from '../http/tus';
import { mediaKey } from '../services/media/media';
import { requireFreeOrOwnId, requireOwnMedia } from '../services/media/media-access';
import { withUploadLock } from '../services/media/upload-locks';
import { beginUpload, expectBytes, finishUpload } from '../services/media/uploads';
import { HOUR, MINUTE } from '../time';

const UPLOADS = { name: 'uploads', max: 2000, windowMs: HOUR };
const CHUNKS = { name: 'upload chunks', max: 12_000, windowMs: MINUTE };

const TUS_HEADERS = {
  'tus-resumable': TUS_RESUMABLE,
  'tus-version': TUS_RESUMABLE,
  'tus-extension': 'creation,creation-with-upload',
  'tus-max-size': LIMITS.uploadBytes,
  'cache-control': 'no-store',
};

function readMetadata(header?: string): UploadMetadata {
  try {
    return uploadMetadataSchema.parse(header ? Metadata.parse(header) : {});
  } catch (error) {
    const [issue] = error instanceof z.ZodError ? error.issues : [];
    const fault = issue ? `${issue.path.join('.')}: ${issue.message}` : 'Give pairs of a key and a Base64 value.';
    throw new ApiError(400, 'invalid_input', `Upload-Metadata: ${fault}`);
  }
}

function requireSize(kind: UploadMetadata['kind'], bytes: number): void {
  const [name, most] = kind === 'cover' ? ['cover', LIMITS.coverBytes] : ['file', LIMITS.uploadBytes];
  if (bytes <= most) return;
  throw new ApiError(413, `${name}_too_large`, `A ${name} can be at most ${most / 1024 ** 2} MB.`, {
    headers: { connection: 'close' },
  });
}

const creationHeadersSchema = z.looseObject({
  'upload-length': z.string('Give the size in bytes.').regex(/^\d+$/),
  'upload-metadata': z.string().optional(),
});

export function uploadRoutes(app: App, ctx: Context): void {
  const placeOf = (id: string) => ({ store: ctx.integrations.storage.uploads(), key: mediaKey(id) });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.addHook('onRequest', async (_, reply) => void reply.headers(TUS_HEADERS));

  app.options(
    '/media',
    { config: { auth: 'public' }, schema: { summary: 'What the server supports of tus', response: NO_CONTENT } },
    (_, reply) => reply.status(204).send(),
  );

  app.post(
    '/media',
    { config: { limit: UPLOADS }, schema: { summary: 'Begin an upload (tus 1.0)', headers: creationHeadersSchema } },
    async ({ user, headers }, reply) => {
      const bytes = Number(headers['upload-length']);
      const { id = randomUUID(), kind } = readMetadata(headers['upload-metadata']);
      requireSize(kind, bytes);
      const upload = { id, kind, bytes, ownerId: user.id };
      await requireFreeOrOwnId(ctx, user, id);
      await withUploadLock(ctx, id, async (signal) => {
        const beforeCreate = () => beginUpload(ctx, upload);
        const offset = await exchangeTus(reply, { method: 'POST', ...placeOf(id), signal, beforeCreate });
        if (offset === bytes) await finishUpload(ctx, upload);
      });
      return reply.header('location', `${ctx.settings.publicUrl}${API_BASE}/media/${id}`).send();
    },
  );

  app.route({
    // A tus client that cannot send PATCH sends POST, with X-HTTP-Method-Override.
    method: ['HEAD', 'PATCH', 'POST'],
    url: '/media/:id',
    config: { limit: CHUNKS },
    schema: { summary: 'Ask how far an upload is, or send more of it (tus 1.0)', params: idParamsSchema },
    async handler({ user, method: sent, params: { id } }, reply) {
      const method = sent === 'HEAD' ? 'HEAD' : 'PATCH';
      // Checked first so that only the owner can interrupt an upload, and again as it may have finished meanwhile.
      await requireOwnMedia(ctx, user, id);
      await withUploadLock(ctx, id, async (signal) => {
        const media = await requireOwnMedia(ctx, user, id);
        reply.header('upload-length', media.bytes);
        if (media.status !== 'uploading') {
          if (method === 'PATCH') throw wrongOffset();
          return void reply.header('upload-offset', media.bytes);
        }
        if (method === 'PATCH') await expectBytes(ctx, id);
        const offset = await exchangeTus(reply, { method, ...placeOf(id), signal });
        if (offset === media.bytes) await finishUpload(ctx, media);
      });
      return reply.send();
    },
  });
}
