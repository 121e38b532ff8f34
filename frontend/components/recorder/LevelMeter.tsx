import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { meterFill, verdictOn } from '@/services/recorder/level';
import type { RecordingSession, SessionState } from '@/services/recorder/session';
import { space, tint, useColors, type ColorName } from '@/theme';

const LAMPS = (
  [
    ['accent', 23],
    ['effects', 4],
    ['danger', 3],
  ] as const
).flatMap(([color, count]) => Array<ColorName>(count).fill(color));

const WORDS = [
  ['quiet', 'effects'],
  ['good', 'accent'],
  ['loud', 'danger'],
] as const;

/** A phone's meter reads nothing until it records. */
const isListening = ({ phase, recent, arrival }: SessionState) =>
  phase === 'recording' || (!arrival && recent.some(({ peak }) => peak > 0));

export function LevelMeter({ session }: { session: RecordingSession }) {
  const { t } = useTranslation();
  const colors = useColors();
  const lit = useStore(session.store, (state) =>
    isListening(state) ? Math.round(meterFill(state.recent) * LAMPS.length) : 0,
  );
  const verdict = useStore(session.store, (state) => (isListening(state) ? verdictOn(state.recent) : undefined));
  return (
    <View
      accessible
      role="meter"
      aria-label={t('recorder.level.label')}
      aria-valuemin={0}
      aria-valuemax={LAMPS.length}
      aria-valuenow={lit}
      aria-valuetext={verdict && t(`recorder.level.${verdict}`)}
      style={styles.meter}
    >
      <View style={styles.lamps}>
        {LAMPS.map((color, lamp) => (
          <View key={lamp} style={[styles.lamp, { backgroundColor: tint(colors[color], lamp < lit ? 1 : 0.2) }]} />
        ))}
      </View>
      <View style={styles.words}>
        {WORDS.map(([word, color]) => (
          <Text key={word} variant="caption" {...(word === verdict && { color, weight: 700 })}>
            {t(`recorder.level.${word}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.sm, marginBottom: space.xs },
  lamps: { flexDirection: 'row', gap: 3 },
  lamp: { flex: 1, height: 14, borderRadius: 3 },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
