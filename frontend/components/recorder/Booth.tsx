import { formatClock } from '@mynah/core/clock';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { blanksMessage } from '@/services/drafts/blanks';
import { isDeadSilent } from '@/services/recorder/level';
import type { RecordingSession, SessionState } from '@/services/recorder/session';
import type { Clip } from '@/services/sounds/clips';
import { space } from '@/theme';
import { LevelMeter } from './LevelMeter';
import { LiveWaveform } from './LiveWaveform';
import { MicrophoneChoice } from './MicrophoneChoice';
import { RecorderControls } from './RecorderControls';
import { SoundPads } from './SoundPads';
import { TakeClock, type Remark } from './TakeClock';

const REMARK_MS = 2500;
const ROOMY_HEIGHT = 730;

function warningOf({ phase, isHeldUp, recent, capture }: SessionState) {
  if (isHeldUp) return 'recorder.heldUp';
  if (phase === 'recording' && isDeadSilent(recent)) return 'recorder.silent';
  return capture?.goesOnUnseen === false ? 'recorder.foregroundOnly' : undefined;
}

/** A few words under the clock that confirm a tap. A toast would cover the clock. */
function useRemark() {
  const [remark, setRemark] = useState<Remark>();
  useEffect(() => {
    const timer = remark && setTimeout(() => setRemark(undefined), REMARK_MS);
    return () => clearTimeout(timer);
  }, [remark]);
  return [remark, (text: string, isDone = true) => setRemark({ text, isDone })] as const;
}

/** The recorder with a microphone open. Only the clock, the waveform and the meter draw anew with each reading. */
export function Booth({ session }: { session: RecordingSession }) {
  const { t } = useTranslation();
  const phase = useStore(session.store, (state) => state.phase);
  const warning = useStore(session.store, warningOf);
  const blanks = useStore(session.store, (state) => state.arrival?.blanks);
  const insets = useSafeAreaInsets();
  const compact = useWindowDimensions().height - insets.top - insets.bottom < ROOMY_HEIGHT;
  const [remark, say] = useRemark();
  const isLive = phase === 'recording' || phase === 'paused';
  const now = () => formatClock(session.store.getState().keptMs);

  function mark() {
    session.mark();
    say(t('recorder.marked', { time: now() }));
  }

  function place(clip: Clip) {
    session.place(clip);
    say(t('recorder.placed', { name: clip.name, time: now() }));
  }

  function redo() {
    const isDone = session.redoLastSentence();
    say(t(isDone ? 'recorder.redone' : 'recorder.nothingToRedo'), isDone);
  }

  return (
    <View style={styles.booth}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, compact && styles.compact]}>
        <TakeClock session={session} remark={remark} compact={compact} />
        <Notice message={warning ? t(warning) : blanksMessage(blanks)} color="effects" icon={Info} />
        <LiveWaveform session={session} />
        <View>
          <LevelMeter session={session} />
          <SoundPads session={session} compact={compact} onPlace={isLive ? place : undefined} />
        </View>
      </ScrollView>
      <View style={styles.extra}>
        {isLive || phase === 'finishing' ? (
          <Chip label={t('recorder.redo')} icon={RotateCcw} disabled={!isLive} onPress={redo} />
        ) : (
          <MicrophoneChoice session={session} />
        )}
      </View>
      <RecorderControls session={session} compact={compact} onMark={mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  booth: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.xl },
  compact: { gap: space.sm, paddingTop: space.sm },
  extra: { flexDirection: 'row', justifyContent: 'center', minHeight: 44, paddingHorizontal: space.lg },
});
