import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space } from '@/theme';

export const CARD_WIDTH = 156;

interface Props {
  href: Href;
  coverUrl: string;
  title: string;
  titleLines?: number;
  caption: string;
  /** What a screen reader says, where the title is not enough. */
  label?: string;
  width?: number;
  /** A button at the cover's top corner, clear of a drawn cover's title. */
  corner?: ReactNode;
  /** A last line. */
  children?: ReactNode;
}

/** A square cover over a title, for shelves and grids. */
export function CoverCard(props: Props) {
  const { href, coverUrl, title, titleLines = 2, caption, label, width = CARD_WIDTH, corner, children } = props;
  const styles = useStyles();
  return (
    <View style={{ width }}>
      <Touchable role="link" aria-label={label ?? title} style={styles.card} onPress={() => router.push(href)}>
        <Cover url={coverUrl} size={width - 2} borderRadius={0} />
        <View style={styles.words}>
          <Text variant="strong" align="left" numberOfLines={titleLines}>
            {title}
          </Text>
          <Text variant="caption" align="left" numberOfLines={2}>
            {caption}
          </Text>
          {children && <View style={styles.last}>{children}</View>}
        </View>
      </Touchable>
      {corner && <View style={styles.corner}>{corner}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, gap: 2, padding: space.md, paddingTop: 10 },
  last: { marginTop: 'auto', paddingTop: space.xs },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
}));
