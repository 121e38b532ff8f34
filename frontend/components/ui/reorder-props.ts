import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ReorderListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** A row holds a `ReorderHandle`. Keep this function the same between renders, and memoise the row. */
  renderItem: (item: Item) => ReactElement;
  onMove: (key: string, toIndex: number) => void;
  /** The key of a row to scroll to, such as one just added. */
  reveal?: string;
  /** Leaves sideways gestures to the rows. */
  rowsSwipe?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}
