import type { LucideIcon } from 'lucide-react-native';
import { useColors, type ColorName } from '@/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

const rigid = { flexShrink: 0 };

/** A Lucide icon in a theme colour. It is decoration: the control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'secondary', filled }: Props) {
  const stroke = useColors()[color];
  return <Glyph size={size} color={stroke} fill={filled ? stroke : 'none'} style={rigid} aria-hidden />;
}
