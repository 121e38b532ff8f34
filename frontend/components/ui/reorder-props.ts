import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ReorderListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** A row holds a `ReorderHandle`. Keep this function the same between renders, and memoise the row. */
  renderItem: (item: Item) => ReactElement;
  onMove: (key: string, toIndex: number) => void;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Only rows near the screen exist, so a long list costs no more to edit or drag than a short one. */
export const NEAR_ROWS = { initialNumToRender: 10, windowSize: 3 };
