import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';

export const PICTURE_SIZE = 60;

interface Props extends Pick<TouchableProps, 'aria-label' | 'onPress'> {
  /** Makes the row a link. */
  href?: Href;
  picture: ReactNode;
  overline?: string;
  title: string;
  /** Controls beside the row. */
  actions?: ReactNode;
  /** Lines under the title. */
  children: ReactNode;
}

/** The row that all of the Library's lists are made of. */
export function LibraryRow({ href, picture, overline, title, actions, children, ...press }: Props) {
  const link = href && ({ role: 'link', onPress: () => router.push(href) } as const);
  return (
    <View style={styles.line}>
      <Touchable style={styles.row} {...link} {...press}>
        {picture}
        <View style={styles.words}>
          {!!overline && (
            <Text variant="overline" align="left" numberOfLines={1}>
              {overline}
            </Text>
          )}
          <Text variant="title" size={15} align="left" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
  words: { flex: 1, gap: 2 },
});
