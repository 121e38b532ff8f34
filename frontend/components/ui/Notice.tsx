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
      <View style={styles.sentence}>
        <Icon icon={icon} size={18} color={color} />
        <Text variant="summary" color="text" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  // An action that would leave the sentence less than this goes below it.
  sentence: { flexGrow: 1, flexBasis: '60%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  message: { flex: 1, minWidth: 0 },
  action: { flexShrink: 1, margin: -space.md },
});
