import type { Distribution } from '@mynah/core/api/distribution';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

export const STANDINGS = {
  not_submitted: { icon: CircleDashed, color: 'faint', canSubmit: true },
  sending: { icon: Send, color: 'effects', canSubmit: false },
  failed: { icon: TriangleAlert, color: 'danger', canSubmit: true },
  submitted: { icon: Clock, color: 'effects', canSubmit: false },
  live: { icon: Check, color: 'accent', canSubmit: false },
  rejected: { icon: X, color: 'danger', canSubmit: true },
} as const;

export const standingOf = ({ delivery, status }: Distribution) => delivery ?? status;
