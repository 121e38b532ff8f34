import { barHeights } from '@mynah/core/audio/drawing';
import type { Sources } from '@mynah/core/audio/source';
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
const INSET = 3;
const CORNER = 4;
/** A one-second effect in an hour's episode still shows. */
const NARROWEST_SHARE = 0.02;

interface Box {
  block: Block;
  left: number;
  width: number;
}

function boxOf(block: Block, pxPerMs: number, laneWidth: number): Box {
  const width = Math.max(lengthOf(block) * pxPerMs - 1.5, laneWidth * NARROWEST_SHARE);
  return { block, width, left: Math.min(block.startMs * pxPerMs, laneWidth - width) };
}

function outline({ left, width }: Box, height: number) {
  const r = Math.min(CORNER, width / 2);
  const corner = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${left + r} 0h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

function blockBars({ cues, ...block }: Block, count: number, sources: Sources) {
  const source = cues[0] && sources[cues[0].sourceId];
  if (!source) return [];
  const barMs = lengthOf(block) / count;
  const heightAt = barHeights(source, barMs);
  return Array.from({ length: count }, (_, bar) => {
    const episodeMs = block.startMs + bar * barMs;
    const cue = cues[firstPassing(cues, ({ endMs }) => endMs > episodeMs)];
    return cue && heightAt(sourceMsAt(cue, episodeMs));
  });
}

function laneBars(boxes: Box[], laneWidth: number, sources: Sources) {
  const bars = new Array<number | undefined>(Math.floor(laneWidth / PITCH)).fill(undefined);
  for (const { block, left, width } of boxes) {
    const first = Math.ceil(left / PITCH);
    const own = blockBars(block, Math.floor((left + width) / PITCH) - first, sources);
    bars.splice(first, own.length, ...own);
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
              <View style={[styles.layer, { top: INSET }]}>
                <Bars bars={laneBars(boxes, width, sources)} pitch={PITCH} height={height - 2 * INSET} stroke={ink} />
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
