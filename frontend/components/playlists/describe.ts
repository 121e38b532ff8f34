import type { PlaylistSummary } from '@mynah/core/api/playlists';
import { i18n } from '@/locales';
import { formatDuration } from '@/utils/format';

export function describeLength({ episodeCount, durationSec }: Pick<PlaylistSummary, 'episodeCount' | 'durationSec'>) {
  const episodes = i18n.t('catalog.episodeCount', { count: episodeCount });
  return episodeCount > 0 ? `${episodes} · ${formatDuration(durationSec * 1000)}` : episodes;
}
