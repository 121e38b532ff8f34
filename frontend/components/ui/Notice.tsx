import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint, useColors, type ColorName } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** With no message, nothing is drawn. */
  message: string | undefined;
  color?: ColorName;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** A tinted sentence within a screen. By default it is an error, such as a form's. */
export function Notice({ message, color = 'danger', icon = CircleAlert, action }: Props) {
  const backgroundColor = tint(useColors()[color], 0.08);
  if (!message) return null;
  return (
    <View role={color === 'danger' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <Icon icon={icon} size={18} color={color} />
      <Text variant="summary" color="text" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { marginRight: -space.md, maxWidth: '45%' },
});
