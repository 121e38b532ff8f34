import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { useTranslation } from 'react-i18next';
import { PlayDisc } from '@/components/player/PlayDisc';
import { CoverCard } from './CoverCard';
import { EpisodeTime } from './EpisodeTime';

/** An episode on a shelf. */
export function EpisodeCard({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  return (
    <CoverCard
      href={`/episode/${episode.id}`}
      coverUrl={episode.coverUrl}
      title={episode.title}
      corner={<PlayDisc episode={episode} size={40} quiet />}
      caption={episode.showTitle}
      label={t('catalog.episodeOf', { title: episode.title, show: episode.showTitle })}
      width={184}
    >
      <EpisodeTime episode={episode} />
    </CoverCard>
  );
}
