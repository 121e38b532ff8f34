import type { Podcast } from '@mynah/core/api/podcasts';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, useColumnStyle } from '@/components/ui/Screen';
import { SkeletonBlocks } from '@/components/ui/Skeleton';
import { useAnalytics, type Period } from '@/hooks/useAnalytics';
import { usePodcast } from '@/hooks/usePodcasts';
import { layout, space } from '@/theme';
import { Figures } from './Figures';
import { PeriodChooser } from './PeriodChooser';
import { SubjectChooser, type Subject } from './SubjectChooser';

interface Props {
  podcast: Podcast;
  episodeId?: string;
  onChoose: (subject: Subject) => void;
}

function PodcastAnalytics({ podcast, episodeId, onChoose }: Props) {
  const { t } = useTranslation();
  const column = useColumnStyle();
  const [period, setPeriod] = useState<Period>({ range: '30d' });
  const { query, csv } = useAnalytics(podcast, episodeId, period);
  const page = useRef<ScrollView>(null);

  function openEpisode(id: string) {
    onChoose({ podcastId: podcast.id, episodeId: id });
    page.current?.scrollTo({ y: 0 });
  }

  const actions = !!query.data?.totals.streams && (
    <HeaderButton label={t('analytics.export')} loading={csv.isPending} onPress={() => csv.mutate()} />
  );
  return (
    <Screen
      title={t('analytics.title')}
      subtitle={podcast.title}
      back={`/podcasts/${podcast.id}`}
      actions={actions}
      scroll={false}
    >
      <ScrollView ref={page} contentContainerStyle={[column, styles.page]}>
        <View style={styles.choices}>
          <SubjectChooser podcastId={podcast.id} episodeId={episodeId} onChoose={onChoose} />
          <PeriodChooser podcast={podcast} period={period} shown={query.data} onChange={setPeriod} />
        </View>
        <QueryView query={query} skeleton={<SkeletonBlocks heights={[104, 280]} />}>
          {(analytics) => (
            <View aria-busy={query.isPlaceholderData} style={[styles.figures, query.isPlaceholderData && styles.old]}>
              <Figures podcast={podcast} analytics={analytics} onEpisode={episodeId ? undefined : openEpisode} />
            </View>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

export function AnalyticsScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<Subject>({ podcastId: id });
  return (
    <LoadingScreen query={usePodcast(subject.podcastId)} title={t('analytics.title')} back="/create">
      {/* The period that was chosen may be too long for another plan. */}
      {(podcast) => (
        <PodcastAnalytics key={podcast.plan} podcast={podcast} episodeId={subject.episodeId} onChoose={setSubject} />
      )}
    </LoadingScreen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: layout.wide, gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  figures: { flexGrow: 1, gap: space.md },
  old: { opacity: 0.5 },
});
