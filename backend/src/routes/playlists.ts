import { idParamsSchema, idSchema } from '@mynah/core/api/common';
import {
  playlistNameSchema,
  playlistOrderSchema,
  playlistSchema,
  playlistsQuerySchema,
  playlistSummarySchema,
} from '@mynah/core/api/playlists';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import {
  createPlaylist,
  deletePlaylist,
  listPlaylists,
  placeEpisode,
  readPlaylist,
  removeEpisode,
  renamePlaylist,
} from '../services/listening/playlists';

const itemParamsSchema = idParamsSchema.extend({ episodeId: idSchema });
const response = { 200: playlistSchema };

export function playlistRoutes(app: App, ctx: Context): void {
  app.get(
    '/playlists',
    {
      schema: {
        summary: 'My playlists, newest first',
        querystring: playlistsQuerySchema,
        response: { 200: playlistSummarySchema.array() },
      },
    },
    ({ user, query }) => listPlaylists(ctx, user, query.episode),
  );

  app.post(
    '/playlists',
    { schema: { summary: 'Start a playlist', body: playlistNameSchema, response: { 201: playlistSchema } } },
    async ({ user, body }, reply) => reply.status(201).send(await createPlaylist(ctx, user, body.name)),
  );

  app.get(
    '/playlists/:id',
    { schema: { summary: 'A playlist of mine, with its episodes in order', params: idParamsSchema, response } },
    ({ user, params }) => readPlaylist(ctx, user, params.id),
  );

  app.patch(
    '/playlists/:id',
    { schema: { summary: 'Rename a playlist', params: idParamsSchema, body: playlistNameSchema, response } },
    ({ user, params, body }) => renamePlaylist(ctx, user, params.id, body.name),
  );

  app.delete(
    '/playlists/:id',
    { schema: { summary: 'Delete a playlist', params: idParamsSchema, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deletePlaylist(ctx, user, params.id);
      return reply.status(204).send();
    },
  );

  app.put(
    '/playlists/:id/episodes/:episodeId',
    {
      schema: {
        summary: 'Add an episode to a playlist, or move it',
        params: itemParamsSchema,
        body: playlistOrderSchema.partial().nullish(),
        response,
      },
    },
    ({ user, params, body }) => placeEpisode(ctx, user, params, body?.order),
  );

  app.delete(
    '/playlists/:id/episodes/:episodeId',
    { schema: { summary: 'Remove an episode from a playlist', params: itemParamsSchema, response } },
    ({ user, params }) => removeEpisode(ctx, user, params),
  );
}
