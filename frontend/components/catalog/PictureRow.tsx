import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, space, type ColorName } from '@/theme';

export const PICTURE_SIZE = 60;

interface Props extends Pick<TouchableProps, 'role' | 'aria-label' | 'onPress' | 'style'> {
  /** Makes the row a link. */
  href?: Href;
  picture: ReactNode;
  overline?: string;
  title: string;
  titleColor?: ColorName;
  /** At the end of the overline's line. */
  aside?: ReactNode;
  /** Shown at the end, as part of the row. */
  trailing?: ReactNode;
  /** Controls beside the row. */
  actions?: ReactNode;
  /** Lines under the title. */
  children: ReactNode;
}

/** A picture beside a title: the row of shows, playlists, kept episodes and threads. */
export function PictureRow(props: Props) {
  const { href, picture, overline, aside, title, titleColor, trailing, actions, style, children, ...press } = props;
  const link = href && ({ role: 'link', onPress: () => router.push(href) } as const);
  return (
    <View style={styles.line}>
      <Touchable style={[styles.row, !!actions && styles.beforeActions, style]} {...link} {...press}>
        {picture}
        <View style={styles.words}>
          {!!overline && (
            <View style={styles.above}>
              <Text variant="overline" align="left" numberOfLines={1} style={styles.words}>
                {overline}
              </Text>
              {aside}
            </View>
          )}
          <Text variant="title" size={15} color={titleColor} align="left" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
        {trailing}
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
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
  beforeActions: { paddingRight: space.xs },
  above: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
