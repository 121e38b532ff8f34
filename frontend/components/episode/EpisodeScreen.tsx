import { useTranslation } from 'react-i18next';
import { LinkedScreen } from '@/components/catalog/LinkedScreen';
import { Column } from '@/components/ui/Screen';
import { useEpisodeDetails } from '@/hooks/useCatalog';
import { EpisodeHeading } from './EpisodeHeading';
import { EpisodeText } from './EpisodeText';

export function EpisodeScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useEpisodeDetails(id);
  return (
    <LinkedScreen path={`/episode/${id}`} query={query} kind={t('catalog.episode')}>
      {(episode) => (
        <Column>
          <EpisodeHeading episode={episode} />
          <EpisodeText title={t('catalog.about')} text={episode.description} />
          <EpisodeText title={t('catalog.showNotes')} text={episode.showNotes} />
        </Column>
      )}
    </LinkedScreen>
  );
}
