import { readFile } from 'node:fs/promises';
import { idParamsSchema, idSchema, pageQuerySchema } from '@mynah/core/api/common';
import { z } from 'zod';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { App } from '../http/app';
import { answerWithPages, sendPage } from '../http/page-replies';
import { episodePage } from '../pages/site/episode-page';
import { fontFile } from '../pages/site/fonts';
import { showPage } from '../pages/site/show-page';
import { listSiteEpisodes, requireSiteEpisode, requireSiteShow } from '../services/distribution/microsite';
import { episodePageUrl, showPageUrl } from '../services/hosting/podcast-addresses';
import { listLinks } from '../services/distribution/show-links';
import { readHeardTranscript } from '../services/ai/transcripts';
import { DAY, SECOND } from '../time';

const config = { auth: 'public' } as const;

/** While a microsite is switched off, links to it that are already out there lead to the app. */
export function micrositeRoutes(app: App, ctx: Context): void {
  answerWithPages(app, ctx.settings);

  app.get(
    '/shows/:id',
    { config, schema: { summary: "A show's microsite", params: idParamsSchema, querystring: pageQuerySchema } },
    async ({ params, query: { page } }, reply) => {
      const show = await requireSiteShow(ctx, params.id);
      const appUrl = showPageUrl(ctx, show.id);
      if (!show.micrositeEnabled) return reply.redirect(appUrl);
      const [episodes, links] = await Promise.all([listSiteEpisodes(ctx, show, 'site', page), listLinks(ctx, show)]);
      return sendPage(reply, showPage({ show, links, appUrl }, episodes, page));
    },
  );

  app.get(
    '/shows/:id/episodes/:episodeId',
    { config, schema: { summary: "An episode's page", params: idParamsSchema.extend({ episodeId: idSchema }) } },
    async ({ params }, reply) => {
      const show = await requireSiteShow(ctx, params.id);
      const episode = await requireSiteEpisode(ctx, show, 'site', params.episodeId);
      const appUrl = episodePageUrl(ctx, episode.id);
      if (!show.micrositeEnabled) return reply.redirect(appUrl);
      const lines = episode.transcriptId ? (await readHeardTranscript(ctx, episode.id)).lines : [];
      return sendPage(reply, episodePage({ show, links: await listLinks(ctx, show), appUrl }, episode, lines));
    },
  );

  app.get(
    '/fonts/:name.woff2',
    { config, schema: { hide: true, params: z.object({ name: z.string() }) } },
    async ({ params }, reply) => {
      const file = fontFile(params.name);
      if (!file) throw notFound('font');
      reply.type('font/woff2').header('cache-control', `public, max-age=${(30 * DAY) / SECOND}`);
      return readFile(file);
    },
  );
}
