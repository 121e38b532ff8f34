import type { Podcast } from '@mynah/core/api/podcasts';
import { can } from '@mynah/core/roles';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useEpisodes } from '@/hooks/useEpisodes';
import { useLocalEpisodes } from '@/hooks/useLocalEpisodes';
import { usePodcast } from '@/hooks/usePodcasts';
import { LocalEpisodeRow } from './LocalEpisodeRow';
import { OwnEpisodeRow } from './OwnEpisodeRow';
import { PodcastOverview } from './PodcastOverview';

function Episodes({ podcast }: { podcast: Podcast }) {
  const { t } = useTranslation();
  const episodes = useEpisodes(podcast.id);
  const local = useLocalEpisodes(podcast.id);
  return (
    <PagedList
      query={episodes}
      header={
        <>
          <PodcastOverview podcast={podcast} />
          {local.map((draft) => (
            <Fragment key={draft.id}>
              <LocalEpisodeRow draft={draft} />
              <Divider />
            </Fragment>
          ))}
        </>
      }
      renderItem={(episode) => <OwnEpisodeRow episode={episode} />}
      empty={
        local.length === 0 && (
          <EmptyState icon={AudioLines} title={t('podcast.noEpisodes')} message={t('podcast.noEpisodesMessage')} />
        )
      }
    />
  );
}

export function PodcastScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = usePodcast(id);
  const skeleton = (
    <Column>
      <SkeletonRows count={1} picture={104} />
    </Column>
  );
  return (
    <Screen title={query.data?.title ?? t('podcast.podcast')} back="/create" scroll={false}>
      <QueryView query={query} skeleton={skeleton}>
        {(podcast) =>
          can(podcast.role, 'edit') ? (
            <Episodes podcast={podcast} />
          ) : (
            <Column>
              <PodcastOverview podcast={podcast} />
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}
