import { formatClock } from '@mynah/core/clock';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { RecordingSession, SessionState } from '@/services/recorder/session';

const CAPTIONS = {
  opening: 'recorder.opening',
  blocked: 'recorder.unavailable',
  ready: 'recorder.ready',
  countdown: 'recorder.getReady',
  recording: Platform.OS === 'web' ? 'recorder.savingInBrowser' : 'recorder.savingOnPhone',
  paused: 'recorder.pausedSafe',
  finishing: 'recorder.finishing',
} as const;

const figureOf = ({ phase, count, keptMs }: SessionState) => (phase === 'countdown' ? `${count}` : formatClock(keptMs));

export interface Remark {
  text: string;
  /** False if the tap that it answers did nothing. */
  isDone: boolean;
}

interface Props {
  session: RecordingSession;
  /** Shown in place of the usual caption. */
  remark: Remark | undefined;
  compact: boolean;
}

export function TakeClock({ session, remark, compact }: Props) {
  const { t } = useTranslation();
  const phase = useStore(session.store, (state) => state.phase);
  const figure = useStore(session.store, figureOf);
  const color = remark?.isDone ? 'accent' : 'secondary';
  const remarkIcon = remark && (remark.isDone ? Check : Info);
  return (
    <View style={styles.clock}>
      <Text
        role="timer"
        size={compact ? 40 : 60}
        weight={800}
        color={phase === 'countdown' ? 'accent' : 'text'}
        maxFontSizeMultiplier={1.2}
        tabular
        style={styles.figure}
      >
        {figure}
      </Text>
      <View style={styles.caption}>
        {(phase === 'recording' || phase === 'paused') && (
          <Icon icon={remarkIcon ?? ShieldCheck} size={14} color={color} />
        )}
        <Text variant="caption" color={color} align="center" style={styles.words}>
          {remark?.text ?? t(CAPTIONS[phase])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
  figure: { letterSpacing: -2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
