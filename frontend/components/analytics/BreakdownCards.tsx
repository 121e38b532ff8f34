import type { Breakdowns, Facet } from '@mynah/core/api/analytics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Chart } from './Chart';
import { hourPoints, weekdayPoints } from './points';
import { Ranking } from './Ranking';

/** Side by side where there is room. */
function Pair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{first}</View>
      <View style={styles.half}>{second}</View>
    </View>
  );
}

interface Props {
  breakdowns: Breakdowns;
  listens: number;
  onEpisode?: (id: string) => void;
}

export function BreakdownCards({ breakdowns, listens, onEpisode }: Props) {
  const { t } = useTranslation();
  const names: Record<string, string> = t('analytics.names', { returnObjects: true });

  function ranking(facet: Facet) {
    const entries = breakdowns[facet].map(({ name, label, ...counts }) => ({
      ...counts,
      id: name,
      title: label ?? names[name] ?? name,
    }));
    return <Ranking title={t(`analytics.${facet}`)} entries={entries} listens={listens} />;
  }

  return (
    <>
      {onEpisode && breakdowns.topEpisodes.length > 0 && (
        <Ranking
          title={t('analytics.topEpisodes')}
          entries={breakdowns.topEpisodes}
          listens={listens}
          onChoose={onEpisode}
        />
      )}
      <Pair>
        <Chart title={t('analytics.hour')} points={hourPoints(breakdowns.hour)} />
        <Chart title={t('analytics.weekday')} points={weekdayPoints(breakdowns.weekday)} />
      </Pair>
      <Pair>
        {ranking('country')}
        {ranking('platform')}
      </Pair>
      <Pair>
        {ranking('device')}
        {ranking('os')}
      </Pair>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
