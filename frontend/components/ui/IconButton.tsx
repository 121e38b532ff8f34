import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { ink: 'secondary', disc: undefined },
  raised: { ink: 'text', disc: 'raised' },
  accent: { ink: 'onAccent', disc: 'accent' },
  record: { ink: 'onRecord', disc: 'record' },
} satisfies Record<string, { ink: ColorName; disc?: ColorName }>;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof VARIANTS;
  /** The disc's diameter. The target is never under 44. */
  size?: number;
  iconSize?: number;
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 36,
  iconSize,
  color,
  filled,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const { ink, disc } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      feedback={disc ? 'fade' : 'wash'}
      style={[styles.round, !disc && styles.bare, style]}
      {...props}
    >
      <View style={[styles.round, { width: size, height: size, backgroundColor: disc && colors[disc] }]}>
        <Icon
          icon={icon}
          size={iconSize ?? Math.max(20, Math.round(size * 0.38))}
          color={color ?? ink}
          filled={filled}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  bare: { outlineOffset: -4 },
});
