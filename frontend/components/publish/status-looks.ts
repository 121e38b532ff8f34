import type { Episode } from '@mynah/core/api/episodes';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ColorName } from '@/theme';

export const STATUS_LOOKS: Record<Episode['status'], { color: ColorName; icon?: LucideIcon }> = {
  draft: { color: 'secondary' },
  scheduled: { color: 'effects', icon: CalendarClock },
  published: { color: 'accent', icon: CircleCheck },
  failed: { color: 'danger', icon: CircleAlert },
};
