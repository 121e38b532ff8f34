import { sourceOfClip } from '@mynah/core/api/library';
import { keptStretches } from '@mynah/core/arrangement/timeline';
import { formatClock } from '@mynah/core/clock';
import { clamp } from '@mynah/core/numbers';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { adjustable } from '@/components/studio/adjustable';
import { Waveform } from '@/components/ui/Waveform';
import { usePreviewState } from '@/hooks/usePreview';
import { useWidth } from '@/hooks/useWidth';
import { useWorkspaceState } from '@/services/drafts/workspace';
import type { Preview } from '@/services/preview/preview';
import { fetchWaveform } from '@/services/sounds/adding';
import { clipMsAt, type Audition } from '@/services/sounds/audition';
import { slotOfClip, type Clip } from '@/services/sounds/clips';
import { layout, space } from '@/theme';
import { colorOfClip } from './artwork';

const DRAWN_STEPS = 200;
const KEY_STEP = 0.1;

interface Props {
  clip: Clip;
  audition: Audition;
  preview: Preview;
  onSeek: (clipMs: number) => void;
}

export function SeekableWave({ clip, audition, preview, onSeek }: Props) {
  const { t } = useTranslation();
  const { width, onLayout } = useWidth();
  const [dragged, setDragged] = useState<number>();
  const known = useWorkspaceState(({ sources }) => sources[clip.sourceId]);
  const source = useMemo(() => known ?? sourceOfClip(clip), [known, clip]);
  const { segment, endMs: durationMs } = slotOfClip(clip);
  useEffect(() => fetchWaveform(clip), [clip]);
  const played = usePreviewState(
    preview,
    ({ positionMs }) => Math.round((clipMsAt(audition, positionMs) / durationMs) * DRAWN_STEPS) / DRAWN_STEPS,
  );

  const seek = (share: number) => onSeek(clamp(share, 0, 0.99) * durationMs);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.md)
    .maxDuration(5000)
    .onEnd(({ x }, isTap) => isTap && seek(x / width));
  // Only a sideways drag, so that the list still scrolls from here.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.xs, space.xs])
    .onUpdate(({ x }) => setDragged(x / width))
    .onEnd(({ x }) => seek(x / width))
    .onFinalize(() => setDragged(undefined));
  const slider = adjustable({
    label: t('sounds.position', { name: clip.name }),
    valueMs: played * durationMs,
    maxMs: durationMs,
    valueText: formatClock(played * durationMs),
    onStep: (steps) => seek(played + steps * KEY_STEP),
  });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View {...slider} style={styles.target}>
        <View onLayout={onLayout}>
          <Waveform
            source={source}
            stretches={keptStretches(segment)}
            height={34}
            color={colorOfClip(clip)}
            progress={dragged ?? played}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', height: layout.target, marginTop: space.xs, cursor: 'pointer' },
});
