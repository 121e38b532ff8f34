import { useTranslation } from 'react-i18next';
import { EpisodeCard } from '@/components/catalog/EpisodeCard';
import { Shelf } from '@/components/catalog/Shelf';
import { ShowCard } from '@/components/catalog/ShowCard';
import { useInvitedShows, useShows } from '@/hooks/useCatalog';
import { useSubscribedEpisodes } from '@/hooks/useSubscriptions';
import { CardSkeletons } from './CardSkeletons';

const MOST_CARDS = 12;

export function TrendingShelf({ language, onSeeAll }: { language?: string; onSeeAll: () => void }) {
  const { t } = useTranslation();
  const { data = [], isFetching, isFetched, failureCount } = useShows({ language });
  // The list below reports a failure.
  const isLoading = isFetching && !isFetched && failureCount === 0;
  const shows = data.filter((show) => show.episodeCount > 0).slice(0, MOST_CARDS);
  if (shows.length === 0 && !isLoading) return null;
  return (
    <Shelf title={t('catalog.trending')} action={{ label: t('catalog.seeAll'), onPress: onSeeAll }} loading={isLoading}>
      {isLoading ? <CardSkeletons count={MOST_CARDS} /> : shows.map((show) => <ShowCard key={show.id} show={show} />)}
    </Shelf>
  );
}

export function SubscribedShelf() {
  const { t } = useTranslation();
  const { data: episodes } = useSubscribedEpisodes();
  if (!episodes?.length) return null;
  return (
    <Shelf title={t('catalog.fromSubscriptions')}>
      {episodes.slice(0, MOST_CARDS).map((episode) => (
        <EpisodeCard key={episode.id} episode={episode} />
      ))}
    </Shelf>
  );
}

export function InvitedShelf() {
  const { t } = useTranslation();
  const { data: shows } = useInvitedShows();
  if (!shows?.length) return null;
  return (
    <Shelf title={t('catalog.invited')}>
      {shows.map((show) => (
        <ShowCard key={show.id} show={show} caption={t('catalog.private')} />
      ))}
    </Shelf>
  );
}
