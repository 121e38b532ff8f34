import { useTranslation } from 'react-i18next';
import { LinkedScreen } from '@/components/catalog/LinkedScreen';
import { Comments } from '@/components/comments/Comments';
import { ReportButton } from '@/components/social/ReportButton';
import { ReadAlong } from '@/components/transcript/ReadAlong';
import { Column } from '@/components/ui/Screen';
import { useEpisodeDetails } from '@/hooks/useCatalog';
import { Chapters } from './Chapters';
import { EpisodeControls } from './EpisodeControls';
import { EpisodeHeading } from './EpisodeHeading';
import { EpisodeText } from './EpisodeText';

export function EpisodeScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useEpisodeDetails(id);
  return (
    <LinkedScreen
      path={`/episode/${id}`}
      query={query}
      kind={t('catalog.episode')}
      actions={(episode) => <ReportButton kind="episode" subject={episode} />}
    >
      {(episode) => (
        <Column>
          <EpisodeHeading episode={episode} />
          <EpisodeControls episode={episode} />
          <EpisodeText title={t('catalog.about')} text={episode.description} />
          <Chapters episode={episode} />
          <EpisodeText title={t('catalog.showNotes')} text={episode.showNotes} />
          <ReadAlong episode={episode} />
          <Comments episode={episode} />
        </Column>
      )}
    </LinkedScreen>
  );
}
