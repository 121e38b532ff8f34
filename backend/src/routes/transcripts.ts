import { idParamsSchema, idSchema } from '@mynah/core/api/common';
import { transcriptEditsSchema, transcriptSchema, type Transcript } from '@mynah/core/api/transcripts';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { prepare, prepareJson, sendPrepared } from '../http/prepared';
import { NO_CONTENT } from '../http/schemas';
import { renderWebVtt } from '../pages/web-vtt';
import { requireEpisode, requireHeardEpisode } from '../services/access';
import { requirePublished } from '../services/open-access';
import { deleteTranscript, readHeardTranscript, readTranscript, saveTranscript } from '../services/ai/transcripts';

const send = async (reply: FastifyReply, transcript: Transcript) =>
  sendPrepared(reply, await prepareJson(transcript), 'private');

export function transcriptRoutes(app: App, ctx: Context): void {
  const one = '/episodes/:id/transcripts/:transcriptId';
  const params = idParamsSchema.extend({ transcriptId: idSchema });
  const response = { 200: transcriptSchema };

  app.get(
    '/episodes/:id/transcript',
    {
      config: { auth: 'optional' },
      schema: { summary: "A published episode's transcript", params: idParamsSchema, response },
    },
    async ({ caller, params: { id } }, reply) => {
      await requireHeardEpisode(ctx, caller, id);
      return send(reply, await readHeardTranscript(ctx, id));
    },
  );

  app.get(
    one,
    { schema: { summary: 'A transcript to edit, saved or not', params, response } },
    async ({ user, params: { id, transcriptId } }, reply) => {
      await requireEpisode(ctx, user, id, 'edit');
      return send(reply, await readTranscript(ctx, id, transcriptId));
    },
  );

  app.patch(
    one,
    {
      schema: {
        summary: 'Correct a transcript and save it',
        params,
        body: transcriptEditsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ user, params: { id, transcriptId }, body }, reply) => {
      await requireEpisode(ctx, user, id, 'edit');
      await saveTranscript(ctx, id, transcriptId, body.edits);
      return reply.status(204).send();
    },
  );

  app.delete(
    one,
    { schema: { summary: 'Delete a transcript', params, response: NO_CONTENT } },
    async ({ user, params: { id, transcriptId } }, reply) => {
      await requireEpisode(ctx, user, id, 'edit');
      await deleteTranscript(ctx, id, transcriptId);
      return reply.status(204).send();
    },
  );
}

export function webVttRoutes(app: App, ctx: Context): void {
  const address = { params: idParamsSchema, querystring: z.object({ token: z.string().optional() }) };
  app.get(
    '/transcripts/:id.vtt',
    { config: { auth: 'public' }, schema: { ...address, summary: "A published episode's transcript, as WebVTT" } },
    async ({ params, query }, reply) => {
      await requirePublished(ctx, params.id, query.token);
      const { lines } = await readHeardTranscript(ctx, params.id);
      return sendPrepared(reply, await prepare(renderWebVtt(lines), 'text/vtt'), 'private');
    },
  );
}
