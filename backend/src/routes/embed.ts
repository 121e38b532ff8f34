import { idParamsSchema, idSchema } from '@mynah/core/api/common';
import { palettes } from '@mynah/core/palettes';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { answerWithPages, sendPage } from '../http/page-replies';
import type { SiteShow } from '../pages/site/content';
import { embedPage } from '../pages/site/embed-page';
import { legiblePalette } from '../pages/site/palette';
import { listSiteEpisodes, requireSiteEpisode, requireSiteShow } from '../services/distribution/microsite';
import { playerColorsOf } from '../services/distribution/player-colors';

const config = { auth: 'public' } as const;
const querystring = z.object({ theme: z.enum(['auto', 'light', 'dark']).catch('auto') });

export function embedRoutes(app: App, ctx: Context): void {
  answerWithPages(app, ctx.settings, { framedAnywhere: true });

  async function paletteFor(show: SiteShow, { theme }: z.infer<typeof querystring>) {
    if (theme !== 'auto') return palettes[theme];
    const colors = await playerColorsOf(ctx, show);
    return colors ? legiblePalette(colors) : undefined;
  }

  app.get(
    '/embed/:id',
    { config, schema: { summary: "A player of a show's latest episodes", params: idParamsSchema, querystring } },
    async ({ params, query }, reply) => {
      const show = await requireSiteShow(ctx, params.id);
      const { items } = await listSiteEpisodes(ctx, show, 'embed');
      return sendPage(reply, embedPage(show, items[0], items, await paletteFor(show, query)));
    },
  );

  app.get(
    '/embed/:id/episodes/:episodeId',
    {
      config,
      schema: {
        summary: 'A player of one episode',
        params: idParamsSchema.extend({ episodeId: idSchema }),
        querystring,
      },
    },
    async ({ params, query }, reply) => {
      const show = await requireSiteShow(ctx, params.id);
      const episode = await requireSiteEpisode(ctx, show, 'embed', params.episodeId);
      return sendPage(reply, embedPage(show, episode, [], await paletteFor(show, query)));
    },
  );
}
