import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DOUBLE_TAP_MS } from '@/components/ui/double-tap';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { RecordingSession, SessionState } from '@/services/recorder/session';
import { makeStyles, radius, space, tint } from '@/theme';

const RECORD = { icon: Mic, label: 'recorder.record' } as const;
const STOP = { icon: Square, label: 'recorder.stop' } as const;
const PAUSE = { icon: Pause, label: 'recorder.pause' } as const;

/** The large button, and the one on its right. A button with nothing to do is disabled. */
const BUTTONS = {
  opening: [
    { ...RECORD, does: null },
    { ...PAUSE, does: null },
  ],
  blocked: [
    { ...RECORD, does: null },
    { ...PAUSE, does: null },
  ],
  ready: [
    { ...RECORD, does: 'countDown' },
    { ...PAUSE, does: null },
  ],
  countdown: [
    { icon: Mic, label: 'recorder.startNow', does: 'begin' },
    { icon: Pause, label: 'recorder.wait', does: 'wait' },
  ],
  recording: [
    { ...STOP, does: 'stop' },
    { ...PAUSE, does: 'pause' },
  ],
  paused: [
    { ...STOP, does: 'stop' },
    { icon: Mic, label: 'recorder.resume', does: 'resume' },
  ],
  finishing: [
    { ...STOP, does: null },
    { ...PAUSE, does: null },
  ],
} as const satisfies Record<SessionState['phase'], unknown>;

interface SideProps {
  icon: LucideIcon;
  label: string;
  size: number;
  onPress: (() => void) | null;
}

function SideButton({ icon, label, size, onPress }: SideProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} feedback="fade" disabled={!onPress} style={styles.side} onPress={() => onPress?.()}>
      <View style={[styles.disc, { width: size, height: size }]}>
        <Icon icon={icon} size={22} color="text" />
      </View>
      <Text variant="pill" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  session: RecordingSession;
  compact: boolean;
  onMark: () => void;
}

export function RecorderControls({ session, compact, onMark }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [main, side] = useStore(session.store, ({ phase }) => BUTTONS[phase]);
  const size = compact ? 44 : 56;
  const begunAt = useRef(0);

  /** "Start now" turns into Stop, which the second of two taps must not press. */
  function pressMain() {
    if (!main.does || Date.now() - begunAt.current < DOUBLE_TAP_MS) return;
    if (main.does === 'begin') begunAt.current = Date.now();
    session[main.does]();
  }

  return (
    <View style={[styles.controls, !compact && styles.roomy]}>
      <SideButton icon={Flag} label={t('recorder.mark')} size={size} onPress={main.does === 'stop' ? onMark : null} />
      <View style={styles.halo}>
        <IconButton
          variant="record"
          icon={main.icon}
          label={t(main.label)}
          filled={main.icon === Square}
          size={compact ? 64 : 88}
          disabled={!main.does}
          onPress={pressMain}
        />
      </View>
      <SideButton
        icon={side.icon}
        label={t(side.label)}
        size={size}
        onPress={side.does && (() => session[side.does]())}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingBottom: space.sm,
  },
  roomy: { paddingTop: space.xs, paddingBottom: space.lg },
  side: { flexShrink: 1, width: 100, alignItems: 'center', gap: 6, borderRadius: radius.md },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full, backgroundColor: colors.raised },
  halo: { padding: space.sm, borderRadius: radius.full, backgroundColor: tint(colors.record, 0.16) },
}));
