import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

/** A labelled card of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  rows: { paddingHorizontal: 14, paddingVertical: space.xs },
});
