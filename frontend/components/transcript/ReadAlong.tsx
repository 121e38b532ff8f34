import type { EpisodeDetails } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { HeardLines, type Heard } from './HeardLines';

const PAGE_LINES = 5;

/** Whole pages turn, so that a line does not move from under the finger that pressed it. */
function renderPage({ lines, reached, renderLine }: Heard) {
  const first = reached - (reached % PAGE_LINES);
  return lines.slice(first, first + PAGE_LINES).map(renderLine);
}

/** The few lines of an episode's transcript that are being spoken. With no transcript, nothing is drawn. */
export function ReadAlong({ episode }: { episode: EpisodeDetails }) {
  const { t } = useTranslation();
  if (!episode.transcriptId) return null;
  const seeAll = { label: t('transcript.readAll'), onPress: () => router.push(`/episode/${episode.id}/transcript`) };
  return (
    <View>
      <SectionLabel title={t('transcript.title')} action={seeAll} />
      <HeardLines episode={episode} skeleton={<SkeletonRows picture={28} />}>
        {renderPage}
      </HeardLines>
    </View>
  );
}
