import { LEVEL_STEP_MS } from '@mynah/core/audio/loudness';
import { holds } from '@mynah/core/audio/stretch';
import Flag from 'lucide-react-native/icons/flag';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Bars } from '@/components/ui/Waveform';
import type { RecordingSession } from '@/services/recorder/session';
import { tint, useColors } from '@/theme';

const PITCH = 5;
/** How far across the present moment stands. */
const NOW_AT = 0.85;
const PINS = {
  mark: { icon: Flag, color: 'text', end: 'flex-start' },
  layer: { icon: Zap, color: 'effects', end: 'flex-end' },
} as const;

/** The last seconds of the take, moving left from a line. What was cut is dimmed, and marks and pads are pinned on. */
export function LiveWaveform({ session }: { session: RecordingSession }) {
  const colors = useColors();
  const { phase, recent, lengthMs, arrival } = useStore(session.store);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const count = Math.floor((width * NOW_AT) / PITCH);
  const firstMs = lengthMs - count * LEVEL_STEP_MS;
  // The root lifts a quiet voice into view.
  const bars = Array.from({ length: count }, (_, bar) => Math.sqrt(Math.min(1, recent.at(bar - count)?.peak ?? 0)));
  const isKept = (bar: number) => arrival && !arrival.cuts?.some((cut) => holds(cut, firstMs + bar * LEVEL_STEP_MS));
  const pins = [
    ...(arrival?.marks ?? []).map((atMs) => ({ key: atMs, atMs, ...PINS.mark })),
    ...(arrival?.layers ?? []).map(({ id, under }) => ({ key: id, atMs: under.atMs, ...PINS.layer })),
  ].filter(({ atMs }) => atMs >= firstMs);
  const shape = { pitch: PITCH, height };

  return (
    <View aria-hidden style={styles.strip} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={StyleSheet.absoluteFill}>
        <Bars {...shape} bars={bars} stroke={tint(colors.accent, 0.25)} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Bars {...shape} bars={bars.map((bar, index) => (isKept(index) ? bar : undefined))} stroke={colors.accent} />
      </View>
      <View
        style={[
          styles.now,
          { left: count * PITCH + 2, backgroundColor: phase === 'recording' ? colors.danger : colors.border },
        ]}
      />
      {pins.map(({ key, atMs, icon, color, end }) => (
        <View
          key={key}
          style={[
            styles.pin,
            { left: ((atMs - firstMs) / LEVEL_STEP_MS) * PITCH, borderColor: colors[color], justifyContent: end },
          ]}
        >
          <Icon icon={icon} size={14} color={color} filled />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, minHeight: 48, maxHeight: 168 },
  pin: { position: 'absolute', top: 0, bottom: 0, paddingLeft: 2, borderLeftWidth: 1 },
  now: { position: 'absolute', top: 0, bottom: 0, width: 2, borderRadius: 1 },
});
