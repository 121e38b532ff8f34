import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnStyle } from '@/components/ui/Screen';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { layout, space } from '@/theme';

/** Home is wider than other screens. This divides it into as many equal columns as fit. */
export function useHomeLayout({ narrowest, gap, fewest }: { narrowest: number; gap: number; fewest: number }) {
  const { left, right } = useSafeAreaInsets();
  const screen = useWindowDimensions().width - left - right - (useIsDesktop() ? layout.sidebar : 0);
  const room = Math.min(screen, layout.wide) - 2 * space.lg + gap;
  const columns = Math.max(fewest, Math.floor(room / (narrowest + gap)));
  return { columns, width: Math.floor(room / columns) - gap, style: [useColumnStyle(), { maxWidth: layout.wide }] };
}
