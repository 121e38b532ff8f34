import { joinedBars } from '@mynah/core/audio/drawing';
import { waveformBars, type Measurement } from '@mynah/core/audio/source';
import type { Stretch } from '@mynah/core/audio/stretch';
import { clamp } from '@mynah/core/numbers';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWidth } from '@/hooks/useWidth';
import { tint, useColors, type ColorName } from '@/theme';

interface BarsProps {
  /** Heights from 0 to 1, drawn from the left. Undefined leaves a gap. */
  bars: readonly (number | undefined)[];
  /** The distance from one bar to the next. */
  pitch: number;
  height: number;
  stroke: string;
}

/** Round-ended bars about a centre line, as one path. */
export const Bars = memo(function Bars({ bars, pitch, height, stroke }: BarsProps) {
  const thickness = pitch * 0.6;
  const path = bars.map((bar, index) => {
    if (bar === undefined) return '';
    const length = Math.max(bar * (height - thickness), 0.1);
    return `M${(index + 0.5) * pitch} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  return (
    <Svg width={bars.length * pitch} height={height}>
      <Path d={path.join('')} stroke={stroke} strokeWidth={thickness} strokeLinecap="round" />
    </Svg>
  );
});

interface Props {
  /** A source, or anything else with its packed peaks. */
  source: Pick<Measurement, 'durationMs' | 'peaks'>;
  /** The parts to draw, back to back; all of it by default. */
  stretches?: readonly Stretch[];
  height: number;
  color?: ColorName;
  /** From 0 to 1: what lies past it is dimmed. */
  progress?: number;
  pitch?: number;
}

/** Fills its parent's width. Moving `progress` resizes a clip, and redraws no bars. */
export function Waveform({ source, stretches, height, color = 'accent', progress, pitch = 4 }: Props) {
  const stroke = useColors()[color];
  const { width, onLayout } = useWidth();
  const count = Math.floor(width / pitch);
  const bars = useMemo(
    () => (stretches ? joinedBars(source, count, stretches) : waveformBars(source, count)),
    [source, count, stretches],
  );
  const shape = { bars, pitch, height };
  return (
    <View aria-hidden style={{ height }} onLayout={onLayout}>
      {progress !== undefined && (
        <View style={styles.layer}>
          <Bars {...shape} stroke={tint(stroke, 0.25)} />
        </View>
      )}
      <View style={[styles.layer, { width: width * clamp(progress ?? 1, 0, 1) }]}>
        <Bars {...shape} stroke={stroke} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
});
