import { clamp } from '@mynah/core/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useWidth } from '@/hooks/useWidth';
import { radius, space, useColors } from '@/theme';
import { formatNumber } from '@/utils/format';
import { Panel } from './Panel';
import { Plot, SERIES } from './Plot';
import { axisTop, describeCounts, peakOf, type Point } from './points';
import { Scrubber } from './Scrubber';

const TICK_WIDTH = 80;
const LETTER_WIDTH = 8;
const AXIS_TEXT = { size: 11, color: 'faint', tabular: true, maxFontSizeMultiplier: 1.2 } as const;

/** Stands above the plot, where no finger covers it, and is the legend too. */
function Readout({ point, isPeak }: { point: Point; isPeak: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.readout}>
      <Text variant="caption">{isPeak ? t('analytics.peak', { when: point.name() }) : point.name()}</Text>
      <View style={styles.values}>
        {[...SERIES].reverse().map(({ key, color }) => (
          <View key={key} style={styles.value}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="strong" tabular>
              {t(key === 'listens' ? 'analytics.listenCount' : 'analytics.streamCount', { count: point[key] })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface Props {
  title: string;
  points: Point[];
  /** Lines in place of columns. */
  lines?: boolean;
  tall?: boolean;
}

/** Shows the values of its highest point, until a touch, a key or a screen reader chooses another. */
export function Chart({ title, points, lines, tall }: Props) {
  const { width, onLayout } = useWidth();
  const [touched, setTouched] = useState<number>();
  const peak = peakOf(points);
  const chosen = clamp(touched ?? peak, 0, points.length - 1);
  const point = points[chosen]!;
  const top = axisTop(Math.max(...points.map(({ streams }) => streams)));
  const height = tall ? 184 : 140;
  const slot = width / points.length;
  const isCrowded = points.some(({ tick = '' }) => tick.length * LETTER_WIDTH > slot);
  const tickAt = (index: number) => ({ left: (index + 0.5) * slot - TICK_WIDTH / 2 });
  return (
    <Panel title={title}>
      <Readout point={point} isPeak={chosen === peak} />
      <View style={styles.chart}>
        <View aria-hidden style={styles.scale}>
          {[top, top / 2, 0].map((value) => (
            <Text key={value} {...AXIS_TEXT}>
              {formatNumber(value)}
            </Text>
          ))}
        </View>
        <View style={{ flex: 1, height }} onLayout={onLayout}>
          <Plot {...{ points, chosen, top, width, height, lines }} />
          {points.map(
            ({ tick, shortTick = tick }, index) =>
              !!tick && (
                <Text key={index} aria-hidden {...AXIS_TEXT} align="center" style={[styles.tick, tickAt(index)]}>
                  {isCrowded ? shortTick : tick}
                </Text>
              ),
          )}
          <Scrubber
            label={title}
            index={chosen}
            text={`${point.name()}: ${describeCounts(point)}`}
            count={points.length}
            width={width}
            onChoose={setTouched}
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  readout: { gap: 2 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  chart: { flexDirection: 'row', gap: space.sm, marginBottom: space.md, userSelect: 'none' },
  scale: { alignItems: 'flex-end', justifyContent: 'space-between' },
  tick: { position: 'absolute', top: '100%', width: TICK_WIDTH },
});
