import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/theme';

/** Filters that stay above a scrolling list, in line with its column. */
export function TopBar({ maxWidth = layout.column, children }: { maxWidth?: number; children: ReactNode }) {
  return <View style={[styles.bar, { maxWidth }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 2,
  },
});
