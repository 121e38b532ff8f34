import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, tint, useColors, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A small tinted capsule that states something. For one that can be pressed, use `Chip`. */
export function Badge({ label, color = 'secondary', icon, style }: Props) {
  // The light theme's green keeps its contrast only on a paler tint.
  const backgroundColor = tint(useColors()[color], color === 'accent' ? 0.09 : 0.13);
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text size={11} weight={700} color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 24,
    paddingHorizontal: space.sm,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
