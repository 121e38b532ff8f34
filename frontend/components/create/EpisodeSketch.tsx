import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Bars } from '@/components/ui/Waveform';
import { useWidth } from '@/hooks/useWidth';
import { radius, space, tint, useColors } from '@/theme';

const PITCH = 4;
const HEIGHT = 104;

const speech = (bar: number) => 0.15 + 0.85 * Math.abs(Math.sin(bar * 0.43 + 0.5) * Math.cos(bar * 1.7));
const music = (bar: number, along: number) => (0.75 + 0.25 * Math.sin(bar * 2.1)) * (0.3 + 0.7 * (2 * along - 1) ** 4);
const hit = (_bar: number, along: number) => (1 - along) ** 2;

const CLIPS = [
  { color: 'accent', top: 0, height: 44, from: 0.1, to: 0.52, shape: speech },
  { color: 'accent', top: 0, height: 44, from: 0.56, to: 0.92, shape: speech },
  { color: 'music', top: 48, height: 26, from: 0, to: 1, shape: music },
  { color: 'effects', top: 78, height: 26, from: 0.24, to: 0.38, shape: hit },
  { color: 'effects', top: 78, height: 26, from: 0.66, to: 0.84, shape: hit },
] as const;

/** An illustration: the bird speaks, over a bed of music and two effects. */
export function EpisodeSketch() {
  const colors = useColors();
  const { width, onLayout } = useWidth();
  return (
    <Card aria-hidden style={styles.card}>
      <Mark size={64} />
      <View style={styles.lanes} onLayout={onLayout}>
        {CLIPS.map(({ color, top, height, from, to, shape }) => {
          const count = Math.max(Math.floor(((to - from) * width) / PITCH) - 1, 0);
          const bars = Array.from({ length: count }, (_, bar) => shape(bar + from * 10, bar / count));
          const box = { top, height, left: from * width, width: (to - from) * width };
          return (
            <View key={from} style={[styles.clip, box, { backgroundColor: tint(colors[color], 0.16) }]}>
              <Bars bars={bars} pitch={PITCH} height={height - 6} stroke={colors[color]} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg, borderRadius: radius.xl },
  lanes: { flex: 1, height: HEIGHT },
  clip: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
