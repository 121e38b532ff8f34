import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, tint, useColors, type ColorName } from '@/theme';
import { Icon } from './Icon';

/** An icon in a circle of its own tint. */
export function IconDisc({
  icon,
  color = 'accent',
  size = 40,
}: {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}) {
  const backgroundColor = tint(useColors()[color], 0.13);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
