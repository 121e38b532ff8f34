import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useEpisodes } from '@/hooks/useEpisodes';
import { usePodcast } from '@/hooks/usePodcasts';
import { OwnEpisodeRow } from './OwnEpisodeRow';
import { PodcastOverview } from './PodcastOverview';

export function PodcastScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = usePodcast(id);
  const episodes = useEpisodes(id);
  const skeleton = (
    <Column>
      <SkeletonRows count={1} picture={104} />
    </Column>
  );
  return (
    <Screen title={query.data?.title ?? t('podcast.podcast')} back="/create" scroll={false}>
      <QueryView query={query} skeleton={skeleton}>
        {(podcast) => (
          <PagedList
            query={episodes}
            header={<PodcastOverview podcast={podcast} />}
            renderItem={(episode) => <OwnEpisodeRow episode={episode} />}
            empty={
              <EmptyState icon={AudioLines} title={t('podcast.noEpisodes')} message={t('podcast.noEpisodesMessage')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
