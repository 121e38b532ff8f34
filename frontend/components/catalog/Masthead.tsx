import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { layout, radius, space } from '@/theme';

const LONG_TITLE = 44;

interface Props {
  coverUrl: string;
  overline: string;
  title: string;
  /** Lines under the title. */
  children: ReactNode;
}

/** The top of a show or an episode: its cover beside its whole title. */
export function Masthead({ coverUrl, overline, title, children }: Props) {
  const { width } = useWindowDimensions();
  const isWide = width >= layout.column;
  const [usual, smaller] = isWide ? [32, 24] : [20, 16];
  return (
    <View style={[styles.masthead, isWide && styles.wide]}>
      <Cover url={coverUrl} size={Math.min(Math.round(width / 3), 200)} borderRadius={radius.xl} />
      <View style={styles.words}>
        <Text variant="overline" align="left">
          {overline}
        </Text>
        <Text
          variant="hero"
          size={title.length > LONG_TITLE ? smaller : usual}
          role="heading"
          aria-level={2}
          align="left"
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', gap: space.lg },
  wide: { gap: space.xl, paddingTop: space.sm },
  words: { flex: 1, justifyContent: 'center', gap: space.xs },
});
