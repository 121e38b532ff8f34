import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, use, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { Icon } from './Icon';
import type { ReorderListProps } from './reorder-props';
import { Touchable } from './Touchable';

/** Only rows near the screen exist, so a long list costs no more to edit or drag than a short one. */
const NEAR_ROWS = { initialNumToRender: 10, windowSize: 3 };

const DRAG_STARTS_AFTER = 20;

const REVEAL = { tries: 40, everyMs: 80 };

/** Scrolls to a row once. A far row has not been laid out yet, so the list is walked towards it. */
function useReveal<Item>({ items, keyOf, reveal }: ReorderListProps<Item>) {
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

const RowContext = createContext({ lifted: false, lift: () => {}, step: (_by: number) => {} });

/** True inside the row that is being dragged. */
export const useIsLifted = () => use(RowContext).lifted;

/** What a row is dragged by. A screen reader gets "earlier" and "later" actions instead. */
export function ReorderHandle({ name }: { name: string }) {
  const { t } = useTranslation();
  const { lift, step } = use(RowContext);
  return (
    <Touchable
      aria-label={t('reorder.handle', { name })}
      accessibilityActions={[
        { name: 'earlier', label: t('reorder.earlier') },
        { name: 'later', label: t('reorder.later') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'earlier' ? -1 : 1)}
      onPressIn={lift}
      feedback="fade"
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="faint" />
    </Touchable>
  );
}

/** A scrolling list whose rows can be dragged into a new order. */
export function ReorderList<Item>(props: ReorderListProps<Item>) {
  const { items, keyOf, renderItem, onMove } = props;
  const count = items.length;
  const renderRow = useCallback(
    ({ item, drag, isActive, getIndex }: RenderItemParams<Item>) => {
      function step(by: number) {
        const toIndex = (getIndex() ?? 0) + by;
        if (toIndex >= 0 && toIndex < count) onMove(keyOf(item), toIndex);
      }
      return <RowContext value={{ lifted: isActive, lift: drag, step }}>{renderItem(item)}</RowContext>;
    },
    [count, keyOf, onMove, renderItem],
  );
  return (
    <DraggableFlatList
      {...NEAR_ROWS}
      {...useReveal(props)}
      activationDistance={props.rowsSwipe ? DRAG_STARTS_AFTER : 0}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onDragEnd={({ data, from, to }) => from !== to && onMove(keyOf(data[to]!), to)}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      containerStyle={styles.list}
      contentContainerStyle={props.contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  handle: { alignItems: 'center', justifyContent: 'center' },
});
