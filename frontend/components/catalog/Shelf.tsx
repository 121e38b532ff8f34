import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rail } from '@/components/ui/Rail';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { layout, space } from '@/theme';

/** A labelled row of cards that scrolls sideways. */
export function Shelf({ children, ...label }: ComponentProps<typeof SectionLabel> & { children: ReactNode }) {
  return (
    <View role="region" aria-label={label.title} style={styles.shelf}>
      <View style={styles.label}>
        <SectionLabel {...label} />
      </View>
      <Rail bleed={space.lg}>
        <View style={styles.cards}>{children}</View>
      </Rail>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginBottom: space.sm },
  label: { justifyContent: 'center', minHeight: layout.target, marginBottom: -space.xs },
  // The padding leaves room for a card's focus ring.
  cards: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
});
