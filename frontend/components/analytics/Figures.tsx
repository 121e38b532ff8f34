import type { Analytics } from '@mynah/core/api/analytics';
import type { Podcast } from '@mynah/core/api/podcasts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { formatAgo } from '@/utils/format';
import { BreakdownCards } from './BreakdownCards';
import { Chart } from './Chart';
import { LockedBreakdowns } from './LockedBreakdowns';
import { dayPoints, formatDays } from './points';
import { StatTiles } from './StatTiles';

interface Props {
  podcast: Podcast;
  analytics: Analytics;
  /** Left out when the figures are already one episode's. */
  onEpisode?: (id: string) => void;
}

export function Figures({ podcast, analytics, onEpisode }: Props) {
  const { t } = useTranslation();
  const { from, to, refreshedAt, totals, days, breakdowns } = analytics;
  const lack = podcast.publishedCount === 0 ? 'unpublished' : 'none';
  return (
    <>
      <View style={styles.when}>
        <Text variant="pill">{formatDays(from, to, { dateStyle: 'medium' })}</Text>
        <Text variant="caption">
          {refreshedAt ? t('analytics.refreshed', { when: formatAgo(refreshedAt) }) : t('analytics.refreshesHourly')}
        </Text>
      </View>
      {totals.streams === 0 ? (
        <EmptyState icon={ChartColumn} title={t(`analytics.${lack}`)} message={t(`analytics.${lack}Message`)} />
      ) : (
        <View style={styles.cards}>
          <StatTiles totals={totals} dayCount={days.length} />
          <Chart
            key={from + to}
            title={t('analytics.overTime')}
            points={dayPoints(days)}
            lines={days.length > 7}
            tall
          />
          {breakdowns ? (
            <BreakdownCards breakdowns={breakdowns} listens={totals.listens} onEpisode={onEpisode} />
          ) : (
            <LockedBreakdowns isOwner={podcast.role === 'owner'} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  when: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md, rowGap: 2 },
});
