import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { EpisodeRow } from '@/components/catalog/EpisodeRow';
import { LinkedScreen } from '@/components/catalog/LinkedScreen';
import { ReportButton } from '@/components/social/ReportButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useShow, useShowEpisodes } from '@/hooks/useCatalog';
import { ShowOverview } from './ShowOverview';

export function ShowScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useShow(id);
  const episodes = useShowEpisodes(id);
  return (
    <LinkedScreen
      path={`/show/${id}`}
      query={query}
      kind={t('catalog.show')}
      actions={(show) => <ReportButton kind="show" subject={show} />}
    >
      {(show) => (
        <PagedList
          query={episodes}
          header={<ShowOverview show={show} />}
          renderItem={(episode) => <EpisodeRow episode={episode} withinShow />}
          empty={
            <EmptyState icon={AudioLines} title={t('catalog.noEpisodes')} message={t('catalog.noEpisodesMessage')} />
          }
        />
      )}
    </LinkedScreen>
  );
}
