import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { useOwnEpisode } from '@/hooks/useEpisodes';
import { PublishForm } from './PublishForm';

export function PublishScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <LoadingScreen query={useOwnEpisode(id)} title={t('publish.title')} back="/create">
      {(episode) => <PublishForm episode={episode} />}
    </LoadingScreen>
  );
}
