import { useTranslation } from 'react-i18next';
import { RequireAbility } from '@/components/podcast/RequireAbility';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { useOwnEpisode } from '@/hooks/useEpisodes';
import { PublishForm } from './PublishForm';

export function PublishScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <LoadingScreen query={useOwnEpisode(id)} title={t('publish.title')} back="/create">
      {(episode) => (
        <RequireAbility podcastId={episode.podcastId} to="edit">
          <PublishForm episode={episode} />
        </RequireAbility>
      )}
    </LoadingScreen>
  );
}
