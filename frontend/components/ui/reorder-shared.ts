import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { FlatList, StyleProp, ViewStyle } from 'react-native';

export interface ReorderListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** A row holds a `ReorderHandle`. Keep this function the same between renders, and memoise the row. */
  renderItem: (item: Item) => ReactElement;
  onMove: (key: string, toIndex: number) => void;
  /** The key of a row to scroll to, such as one just added. */
  reveal?: string;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Only rows near the screen exist, so a long list costs no more to edit or drag than a short one. */
export const NEAR_ROWS = { initialNumToRender: 10, windowSize: 3 };

const REVEAL = { tries: 40, everyMs: 80 };

/** Scrolls to a row once. A far row has not been laid out yet, so the list is walked towards it. */
export function useReveal<Item>({ items, keyOf, reveal }: ReorderListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const missed = useRef(false);
  const scroll = useEffectEvent(() => {
    const index = items.findIndex((item) => keyOf(item) === reveal);
    missed.current = false;
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    return !missed.current;
  });

  useEffect(() => {
    if (!reveal) return;
    let tries = 0;
    const timer = setInterval(() => (scroll() || ++tries === REVEAL.tries) && clearInterval(timer), REVEAL.everyMs);
    return () => clearInterval(timer);
  }, [reveal]);

  return {
    ref: (mounted: FlatList<Item> | null) => void (list.current = mounted),
    onScrollToIndexFailed: ({ index, averageItemLength }: { index: number; averageItemLength: number }) => {
      missed.current = true;
      list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}
