import { idParamsSchema, idSchema } from '@mynah/core/api/common';
import { markSchema, newLinkSchema, playerColorsSchema, reachSchema } from '@mynah/core/api/distribution';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { prepare, sendPrepared, type Prepared } from '../http/prepared';
import { renderCatalog } from '../pages/catalog';
import {
  markPlatform,
  partnerCatalog,
  partnerCatalogState,
  submitEverywhere,
  submitTo,
} from '../services/distribution/distribution';
import { resetPlayerColors, setPlayerColors } from '../services/distribution/player-colors';
import { changeReach, readReach, requireDistributable } from '../services/distribution/reach';
import { addLink, removeLink } from '../services/distribution/show-links';
import { HOUR } from '../time';

const SUBMISSIONS = { limit: { name: 'submissions', max: 120, windowMs: HOUR } };
const CATALOG_READS = { name: 'catalogue downloads', max: 120, windowMs: HOUR };

const platformSchema = z.object({ platform: z.string() });
const ofPodcast = { params: idParamsSchema, response: { 200: reachSchema } };
const ofPlatform = { ...ofPodcast, params: idParamsSchema.extend(platformSchema.shape) };

export function distributionRoutes(app: App, ctx: Context): void {
  app.get(
    '/podcasts/:id/distribution',
    { schema: { ...ofPodcast, summary: 'Its platforms, links, microsite and embedded player' } },
    async ({ user, params }) => readReach(ctx, await requireDistributable(ctx, user, params.id)),
  );

  app.post(
    '/podcasts/:id/distribution',
    { config: SUBMISSIONS, schema: { ...ofPodcast, summary: 'Submit it wherever no form is needed' } },
    ({ user, params }) => changeReach(ctx, user, params.id, submitEverywhere),
  );

  app.post(
    '/podcasts/:id/distribution/:platform',
    { config: SUBMISSIONS, schema: { ...ofPlatform, summary: 'Submit it to one platform that needs no form' } },
    ({ user, params }) => changeReach(ctx, user, params.id, (tx, podcast) => submitTo(tx, podcast, params.platform)),
  );

  app.put(
    '/podcasts/:id/distribution/:platform',
    { schema: { ...ofPlatform, summary: 'Mark how it stands on a platform', body: markSchema } },
    ({ user, params: { id, platform }, body }) =>
      changeReach(ctx, user, id, (tx) => markPlatform(tx, id, platform, body)),
  );

  app.post(
    '/podcasts/:id/links',
    { schema: { ...ofPodcast, summary: 'Add a link to its links hub', body: newLinkSchema } },
    ({ user, params: { id }, body }) => changeReach(ctx, user, id, (tx) => addLink(tx, id, body.url)),
  );

  app.delete(
    '/podcasts/:id/links/:linkId',
    { schema: { ...ofPodcast, summary: 'Remove a link', params: idParamsSchema.extend({ linkId: idSchema }) } },
    ({ user, params: { id, linkId } }) => changeReach(ctx, user, id, (tx) => removeLink(tx, id, linkId)),
  );

  app.put(
    '/podcasts/:id/player-colors',
    { schema: { ...ofPodcast, summary: "Set its embedded player's colours", body: playerColorsSchema } },
    ({ user, params, body }) => changeReach(ctx, user, params.id, (tx, podcast) => setPlayerColors(tx, podcast, body)),
  );

  app.delete(
    '/podcasts/:id/player-colors',
    { schema: { ...ofPodcast, summary: "Give its embedded player Mynah's colours again" } },
    ({ user, params }) => changeReach(ctx, user, params.id, resetPlayerColors),
  );
}

export function partnerRoutes(app: App, ctx: Context): void {
  const catalogs = new LRUCache<string, Prepared, string>({
    max: Math.max(ctx.settings.partners.length, 1),
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) =>
      prepare(renderCatalog(await partnerCatalog(ctx, context)), 'text/x-opml'),
  });

  app.get(
    '/partners/:platform.opml',
    {
      config: { auth: 'public', limit: CATALOG_READS },
      schema: { summary: 'The catalogue of shows submitted to a partner', params: platformSchema },
    },
    async ({ params }, reply) => {
      const state = await partnerCatalogState(ctx, params.platform);
      return sendPrepared(reply, await catalogs.forceFetch(state, { context: params.platform }));
    },
  );
}
