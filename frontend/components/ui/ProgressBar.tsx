import { clamp } from '@mynah/core/numbers';
import { View } from 'react-native';
import { radius, useColors, type ColorName } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ label, value, color = 'accent', height = 4 }: Props) {
  const colors = useColors();
  const percent = clamp(value, 0, 1) * 100;
  const bar = { height, borderRadius: radius.full };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[bar, { backgroundColor: colors.border }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
