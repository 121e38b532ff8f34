import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
  /** Filled when selected, as a tab is. A filter is only outlined. */
  solid?: boolean;
}

/** A capsule drawn 32 high, inside a full-size target. */
export function Chip({ label, icon, selected, solid, style, ...props }: Props) {
  const styles = useStyles();
  const selectedInk = solid ? 'onAccent' : 'accent';
  const ink = selected ? selectedInk : 'secondary';
  return (
    <Touchable aria-label={label} feedback="fade" style={[styles.target, style]} {...props}>
      <View
        style={[styles.capsule, solid && styles.snug, selected && styles.outlined, selected && solid && styles.filled]}
      >
        {icon && <Icon icon={icon} size={14} color={ink} />}
        <Text variant="pill" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', borderRadius: radius.full, outlineOffset: -2 },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  snug: { paddingHorizontal: space.sm },
  outlined: { borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
