import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { useOwnEpisode } from '@/hooks/useEpisodes';
import { usePodcast } from '@/hooks/usePodcasts';
import { isGone } from '@/services/api/api-error';
import { PublishForm } from './PublishForm';

export function PublishScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const episode = useOwnEpisode(id);
  const podcast = usePodcast(episode.data?.podcastId);
  const frame = { title: t('publish.title'), back: '/create' };
  // Anyone can read a published episode, so it is the podcast that tells whether it is the user's.
  if (isGone(podcast.error))
    return (
      <LoadingScreen query={podcast} {...frame}>
        {() => null}
      </LoadingScreen>
    );
  return (
    <LoadingScreen query={episode} {...frame}>
      {(loaded) => <PublishForm episode={loaded} />}
    </LoadingScreen>
  );
}
