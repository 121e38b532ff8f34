import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rail } from '@/components/ui/Rail';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { layout, space } from '@/theme';

interface Props extends ComponentProps<typeof SectionLabel> {
  /** Its children are skeletons, with nothing to scroll to. */
  loading?: boolean;
  children: ReactNode;
}

/** A labelled row of cards that scrolls sideways. */
export function Shelf({ loading, children, ...label }: Props) {
  const cards = <View style={[styles.cards, loading && styles.clipped]}>{children}</View>;
  return (
    <View role="region" aria-label={label.title} style={styles.shelf}>
      <View style={styles.label}>
        <SectionLabel {...label} />
      </View>
      {loading ? cards : <Rail bleed={space.lg}>{cards}</Rail>}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginBottom: space.sm },
  label: { justifyContent: 'center', minHeight: layout.target, marginBottom: -space.xs },
  // The padding leaves room for a card's focus ring.
  cards: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  clipped: { overflow: 'hidden', marginRight: -space.lg },
});
