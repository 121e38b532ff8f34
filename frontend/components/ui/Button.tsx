import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, space, tint, useColors, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'danger',
  record: 'onRecord',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: LucideIcon;
  /** A picture in place of an icon. */
  leading?: ReactNode;
  loading?: boolean;
}

export function Button({ label, variant = 'primary', icon, leading, loading, disabled, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {loading && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {!loading && (icon ? <Icon icon={icon} size={17} color={ink} /> : leading)}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
  plain: { paddingHorizontal: space.md },
  danger: { backgroundColor: tint(colors.danger, 0.08), borderWidth: 1, borderColor: tint(colors.danger, 0.25) },
  record: { backgroundColor: colors.record, borderRadius: radius.full, paddingHorizontal: space.xl },
}));
