import { waveformBars, type Sources } from '@mynah/core/audio/source';
import { lengthOf } from '@mynah/core/audio/stretch';
import { sourceMsAt, type Lane } from '@mynah/core/mix/cue';
import type { Block, MixPlan } from '@mynah/core/mix/plan';
import { firstPassing } from '@mynah/core/numbers';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Bars } from '@/components/ui/Waveform';
import { space, tint, useColors } from '@/theme';
import { LANE_COLORS } from './segment-look';

const LANES: Lane[] = ['voice', 'music', 'effects'];
const PITCH = 3;
const CORNER = 4;
/** A one-second effect in an hour's episode still shows. */
const NARROWEST = 6;

interface Box {
  block: Block;
  left: number;
  width: number;
}

function boxOf(block: Block, pxPerMs: number, laneWidth: number): Box {
  const width = Math.max(lengthOf(block) * pxPerMs - 1.5, NARROWEST);
  return { block, width, left: Math.min(block.startMs * pxPerMs, laneWidth - width) };
}

function outline({ left, width }: Box, height: number) {
  const r = Math.min(CORNER, width / 2);
  const corner = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${left + r} 0h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

function peakAt({ cues }: Block, episodeMs: number, spanMs: number, sources: Sources) {
  const cue = cues[firstPassing(cues, ({ endMs }) => endMs > episodeMs)];
  const source = cue && sources[cue.sourceId];
  if (!cue || !source) return 0;
  const startMs = sourceMsAt(cue, episodeMs);
  return waveformBars(source, 1, { startMs, endMs: startMs + spanMs })[0]!;
}

function laneBars(boxes: Box[], laneWidth: number, sources: Sources) {
  const bars = new Array<number | undefined>(Math.floor(laneWidth / PITCH)).fill(undefined);
  for (const { block, left, width } of boxes) {
    const first = Math.round(left / PITCH);
    const count = Math.round((left + width) / PITCH) - first;
    const spanMs = lengthOf(block) / count;
    for (let bar = 0; bar < count; bar++)
      bars[first + bar] = peakAt(block, block.startMs + bar * spanMs, spanMs, sources);
  }
  return bars;
}

interface Props {
  plan: MixPlan;
  sources: Sources;
  width: number;
  /** Tall lanes, with waveforms. */
  detailed: boolean;
}

/** Voice, music and effects over the episode's length. A lane is two paths, however many segments it has. */
export const Lanes = memo(function Lanes({ plan, sources, width, detailed }: Props) {
  const colors = useColors();
  const height = detailed ? 30 : 9;
  return (
    <View style={styles.lanes}>
      {LANES.map((lane) => {
        const ink = colors[LANE_COLORS[lane]];
        const blocks = width > 0 ? plan.blocks.filter((block) => block.lane === lane) : [];
        const boxes = blocks.map((block) => boxOf(block, width / plan.durationMs, width));
        return (
          <View key={lane} style={{ height, borderRadius: CORNER, backgroundColor: colors.raised }}>
            <Svg width={width} height={height} style={styles.layer}>
              <Path d={boxes.map((box) => outline(box, height)).join('')} fill={detailed ? tint(ink, 0.22) : ink} />
            </Svg>
            {detailed && (
              <View style={styles.layer}>
                <Bars bars={laneBars(boxes, width, sources)} pitch={PITCH} height={height} stroke={ink} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  lanes: { gap: space.xs, pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
