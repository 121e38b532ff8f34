import CircleDot from 'lucide-react-native/icons/circle-dot';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { isDeadSilent } from '@/services/recorder/level';
import type { RecordingSession, SessionState } from '@/services/recorder/session';
import { space } from '@/theme';

const LOOKS = {
  recording: { icon: CircleDot, color: 'danger' },
  silent: { icon: MicOff, color: 'effects' },
  paused: { icon: Pause, color: 'secondary' },
} as const;

const inset = { marginRight: space.sm };

function statusOf({ phase, recent }: SessionState) {
  if (phase === 'recording') return isDeadSilent(recent) ? 'silent' : phase;
  return phase === 'paused' ? phase : undefined;
}

export function RecordingBadge({ session }: { session: RecordingSession }) {
  const { t } = useTranslation();
  const status = useStore(session.store, statusOf);
  return (
    <View role="status" aria-live="polite" style={inset}>
      {status && <Badge label={t(`recorder.status.${status}`)} {...LOOKS[status]} />}
    </View>
  );
}
