import ChartColumn from 'lucide-react-native/icons/chart-column';
import Mic from 'lucide-react-native/icons/mic';

export const ROLE_LOOKS = {
  editor: { icon: Mic, color: 'accent' },
  viewer: { icon: ChartColumn, color: 'music' },
} as const;
