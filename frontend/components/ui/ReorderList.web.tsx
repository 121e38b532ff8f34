// The phones' library measures rows wrongly in a browser once the list has scrolled, so browsers use their own.
import { closestCenter, DndContext, PointerSensor, useSensor, useSensors, type Modifier } from '@dnd-kit/core';
import { SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';
import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, use, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { layout, radius } from '@/theme';
import { Icon } from './Icon';
import type { ReorderListProps } from './reorder-props';

const USUAL_ROW_HEIGHT = 86;
const SPARE_ROWS = 3;
const STEPS: Record<string, number | undefined> = { ArrowUp: -1, ArrowDown: 1 };
const UPRIGHT: Modifier[] = [({ transform }) => ({ ...transform, x: 0 })];
const AUTO_SCROLL = { threshold: { x: 0, y: 0.1 } };

// The library would read out ids, in English. The handle's own value says where a row is.
const silent = () => undefined;
const UNSPOKEN = {
  announcements: { onDragStart: silent, onDragOver: silent, onDragEnd: silent, onDragCancel: silent },
  screenReaderInstructions: { draggable: '' },
};

const HANDLE: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  minWidth: layout.target,
  minHeight: layout.target,
  borderRadius: radius.lg,
  outlineOffset: -8,
  touchAction: 'none',
};

interface Row extends Pick<ReturnType<typeof useSortable>, 'listeners' | 'index' | 'isDragging'> {
  id: string;
  count: number;
}

const RowContext = createContext<Row | null>(null);
const MoveContext = createContext<ReorderListProps<unknown>['onMove']>(() => {});

export const useIsLifted = () => use(RowContext)!.isDragging;

export function ReorderHandle({ name }: { name: string }) {
  const { t } = useTranslation();
  const { id, index, count, listeners, isDragging } = use(RowContext)!;
  const move = use(MoveContext);
  return (
    <div
      {...listeners}
      role="slider"
      tabIndex={0}
      aria-label={t('reorder.handle', { name })}
      aria-orientation="vertical"
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={t('reorder.place', { place: index + 1, total: count })}
      onKeyDown={(event) => {
        const step = STEPS[event.key];
        if (!step) return;
        event.preventDefault();
        if (index + step >= 0 && index + step < count) move(id, index + step);
      }}
      style={{ ...HANDLE, cursor: isDragging ? 'grabbing' : 'grab' }}
    >
      <Icon icon={GripVertical} color="faint" />
    </div>
  );
}

function Cell({ id, children }: { id: string; children: ReactNode }) {
  const { setNodeRef, transform, transition, listeners, index, isDragging, items } = useSortable({ id });
  const count = items.length;
  const row = useMemo(() => ({ id, index, count, listeners, isDragging }), [id, index, count, listeners, isDragging]);
  const shift = transform ? `translate3d(0, ${transform.y}px, 0)` : undefined;
  return (
    <div ref={setNodeRef} style={{ position: 'relative', zIndex: isDragging ? 1 : 0, transform: shift, transition }}>
      <RowContext value={row}>{children}</RowContext>
    </div>
  );
}

interface RowsProps<Item> extends ReorderListProps<Item> {
  keys: string[];
  draggedKey: string | undefined;
}

/** Only rows near the screen exist, and the one last dragged, so a long list costs no more than a short one. */
function Rows<Item>({ items, keys, renderItem, reveal, draggedKey, ...props }: RowsProps<Item>) {
  const scroller = useRef<ScrollView>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const dragged = keys.indexOf(draggedKey ?? '');
  // eslint-disable-next-line react-hooks/incompatible-library -- its results are read afresh in each render
  const virtualizer = useVirtualizer({
    count: keys.length,
    getScrollElement: () => (scroller.current?.getScrollableNode() as Element | undefined) ?? null,
    getItemKey: useCallback((index: number) => keys[index]!, [keys]),
    estimateSize: () => USUAL_ROW_HEIGHT,
    overscan: SPARE_ROWS,
    scrollMargin: headerHeight,
    rangeExtractor: useCallback(
      (range: Range) => {
        const near = defaultRangeExtractor(range);
        return dragged < 0 || near.includes(dragged) ? near : [...near, dragged].sort((a, b) => a - b);
      },
      [dragged],
    ),
  });

  const scrollTo = useEffectEvent((key = '') => keys.includes(key) && virtualizer.scrollToIndex(keys.indexOf(key)));
  useEffect(() => void scrollTo(reveal), [reveal]);

  return (
    // With no rows to tab to, the keyboard needs the list itself to scroll it.
    <ScrollView ref={scroller} tabIndex={keys.length === 0 ? 0 : undefined} contentContainerStyle={props.contentStyle}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{props.header}</View>
      <View style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => (
          <div
            key={key}
            ref={virtualizer.measureElement}
            data-index={index}
            style={{ position: 'absolute', top: start - headerHeight, width: '100%' }}
          >
            <Cell id={keys[index]!}>{renderItem(items[index]!)}</Cell>
          </div>
        ))}
      </View>
      {props.footer}
    </ScrollView>
  );
}

export function ReorderList<Item>(props: ReorderListProps<Item>) {
  const { items, keyOf, onMove } = props;
  const keys = useShallow((all: Item[]) => all.map(keyOf))(items);
  const [draggedKey, setDraggedKey] = useState<string>();
  return (
    <DndContext
      sensors={useSensors(useSensor(PointerSensor))}
      collisionDetection={closestCenter}
      modifiers={UPRIGHT}
      autoScroll={AUTO_SCROLL}
      accessibility={UNSPOKEN}
      onDragStart={({ active }) => setDraggedKey(String(active.id))}
      onDragEnd={({ active, over }) => {
        if (over && over.id !== active.id) onMove(String(active.id), keys.indexOf(String(over.id)));
      }}
    >
      <SortableContext items={keys} strategy={verticalListSortingStrategy}>
        <MoveContext value={onMove}>
          <Rows {...props} keys={keys} draggedKey={draggedKey} />
        </MoveContext>
      </SortableContext>
    </DndContext>
  );
}
