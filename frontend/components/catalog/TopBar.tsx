import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/theme';

/** Filters that stay above a scrolling list, in line with its column. */
export function TopBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: layout.column,
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: 2,
  },
});
