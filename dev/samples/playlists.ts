import type { Context } from '@mynah/backend/context';
import { createPlaylist, listPlaylists, placeEpisode } from '@mynah/backend/services/listening/playlists';
import { userWithEmail } from '@mynah/backend/services/accounts/users';
import { SAMPLE_CREATOR } from './accounts';
import { SAMPLE_SHOWS } from './shows/catalog';

const NAMES = ['For the long train home', 'रात की चाय', 'Morning walk'];

export async function loadPlaylists(ctx: Context): Promise<void> {
  const listener = await userWithEmail(ctx, SAMPLE_CREATOR);
  const earlier = await listPlaylists(ctx, listener);
  for (const [place, name] of NAMES.entries()) {
    const { id } = earlier.find((playlist) => playlist.name === name) ?? (await createPlaylist(ctx, listener, name));
    const shows = SAMPLE_SHOWS.filter((_show, index) => index % 5 === place);
    for (const { episodes } of shows) await placeEpisode(ctx, listener, { id, episodeId: episodes[0]!.id });
  }
}
