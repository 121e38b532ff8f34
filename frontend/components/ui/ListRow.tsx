import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type ColorName } from '@/theme';
import { wrapEmail } from '@/utils/people';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorName;
  leading?: ReactNode;
  /** Shown at the end, as part of the row. A row with the role of link gets a chevron there. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row. */
  actions?: ReactNode;
  /** Draws a hairline above. */
  divided?: boolean;
}

export function ListRow({ title, subtitle, icon, color, leading, trailing, actions, divided, ...press }: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.words}>
        <Text variant="label" color={color} align="left" numberOfLines={title.includes('@') ? undefined : 3}>
          {wrapEmail(title)}
        </Text>
        {!!subtitle && <Text variant="caption">{wrapEmail(subtitle)}</Text>}
      </View>
      {trailing}
      {press.role === 'link' && <Icon icon={ChevronRight} size={18} color="faint" />}
    </>
  );
  return (
    <View>
      {divided && <Divider />}
      <View style={styles.line}>
        {press.onPress ? (
          <Touchable style={styles.row} {...press}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.row}>{content}</View>
        )}
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    padding: space.sm,
    // The words line up with the content around them, and the pressed wash reaches a little past it.
    marginHorizontal: -space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: space.sm },
});
