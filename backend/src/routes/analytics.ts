import {
  airedEpisodeSchema,
  analyticsQuerySchema,
  analyticsSchema,
  csvLinkSchema,
  type AnalyticsQuery,
} from '@mynah/core/api/analytics';
import { API_BASE, idParamsSchema } from '@mynah/core/api/common';
import { playSchema } from '@mynah/core/api/plays';
import { z } from 'zod';
import { csvOf, csvTitleOf } from '../analytics/csv';
import { recordAppPlay } from '../analytics/plays';
import { readAnalytics } from '../analytics/report';
import { requireScope, selectAired } from '../analytics/scope';
import type { Context } from '../context';
import { signInRequired } from '../errors';
import type { App } from '../http/app';
import { originOf } from '../http/origin';
import { savedAs } from '../http/saved-as';
import { NO_CONTENT } from '../http/schemas';
import { requireHeardEpisode, requirePodcast, type Caller } from '../services/access';
import { holderOf, makePass } from '../services/passes';
import { MINUTE, SECOND } from '../time';

const CSV_LINK_MS = 10 * MINUTE;

const csvSubject = ({ podcast }: AnalyticsQuery) => `analytics ${podcast}`;

export function analyticsRoutes(app: App, ctx: Context): void {
  const scopeFor = async (caller: Caller, query: AnalyticsQuery) =>
    requireScope(ctx, (await requirePodcast(ctx, caller, query.podcast, 'analyse')).podcast, query);

  app.post(
    '/episodes/:id/plays',
    {
      config: { auth: 'optional' },
      schema: {
        summary: 'Count a play in the app, or lengthen it',
        params: idParamsSchema,
        body: playSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const origin = originOf(request);
      const { episode } = await requireHeardEpisode(ctx, request.caller, request.params.id);
      await recordAppPlay(ctx, episode, request.body, origin);
      return reply.status(204).send();
    },
  );

  app.get(
    '/analytics',
    {
      schema: { summary: 'Streams and listens', querystring: analyticsQuerySchema, response: { 200: analyticsSchema } },
    },
    async ({ user, query }) => readAnalytics(ctx, await scopeFor(user, query), query.language),
  );

  app.get(
    '/analytics/episodes',
    {
      schema: {
        summary: 'The episodes that have analytics, newest first',
        querystring: analyticsQuerySchema.pick({ podcast: true }),
        response: { 200: airedEpisodeSchema.array() },
      },
    },
    async ({ user, query }) => {
      await requirePodcast(ctx, user, query.podcast, 'analyse');
      return selectAired(ctx, query.podcast).execute();
    },
  );

  app.get(
    '/analytics/export',
    { schema: { summary: 'A link to the CSV', querystring: analyticsQuerySchema, response: { 200: csvLinkSchema } } },
    async ({ user, query }) => {
      const fileName = `${csvTitleOf(await scopeFor(user, query))}.csv`;
      const pass = makePass(ctx, csvSubject(query), user.id, Math.ceil((ctx.now().getTime() + CSV_LINK_MS) / SECOND));
      const search = new URLSearchParams({ ...query, pass }).toString();
      return { fileName, url: `${ctx.settings.publicUrl}${API_BASE}/analytics.csv?${search}` };
    },
  );

  app.get(
    '/analytics.csv',
    {
      config: { auth: 'optional', limit: { name: 'exports', max: 30, windowMs: MINUTE } },
      schema: {
        summary: 'Listens as a CSV file',
        querystring: analyticsQuerySchema.extend({ pass: z.string().optional() }),
      },
    },
    async ({ caller, query }, reply) => {
      const id = caller?.id ?? holderOf(ctx, csvSubject(query), query.pass);
      if (!id) throw signInRequired();
      const scope = await scopeFor({ id }, query);
      return reply
        .type('text/csv; charset=utf-8')
        .headers({ 'cache-control': 'no-store', 'content-disposition': savedAs(csvTitleOf(scope), '.csv') })
        .send(csvOf(ctx, scope));
    },
  );
}
