// The phones' library measures rows wrongly in a browser once the list has scrolled, so browsers use their own.
import { closestCenter, DndContext, PointerSensor, useSensor, useSensors, type Modifier } from '@dnd-kit/core';
import { SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, use, useMemo, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type CellRendererProps } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { layout, radius } from '@/theme';
import { Icon } from './Icon';
import { NEAR_ROWS, useReveal, type ReorderListProps } from './reorder-shared';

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
  outlineOffset: -2,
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

function Cell({ cellKey: id, onLayout, children }: CellRendererProps<unknown>) {
  const { setNodeRef, transform, transition, listeners, index, isDragging, items } = useSortable({ id });
  const count = items.length;
  const row = useMemo(() => ({ id, index, count, listeners, isDragging }), [id, index, count, listeners, isDragging]);
  const shift = transform ? `translate3d(0, ${transform.y}px, 0)` : undefined;
  return (
    <View onLayout={onLayout} style={{ zIndex: isDragging ? 1 : 0 }}>
      <div ref={setNodeRef} style={{ transform: shift, transition }}>
        <RowContext value={row}>{children}</RowContext>
      </div>
    </View>
  );
}

export function ReorderList<Item>(props: ReorderListProps<Item>) {
  const { items, keyOf, renderItem, onMove } = props;
  const keys = useShallow((all: Item[]) => all.map(keyOf))(items);
  return (
    <DndContext
      sensors={useSensors(useSensor(PointerSensor))}
      collisionDetection={closestCenter}
      modifiers={UPRIGHT}
      autoScroll={AUTO_SCROLL}
      accessibility={UNSPOKEN}
      onDragEnd={({ active, over }) => {
        if (over && over.id !== active.id) onMove(String(active.id), keys.indexOf(String(over.id)));
      }}
    >
      <SortableContext items={keys} strategy={verticalListSortingStrategy}>
        <MoveContext value={onMove}>
          <FlatList
            {...NEAR_ROWS}
            {...useReveal(props)}
            data={items}
            keyExtractor={keyOf}
            renderItem={({ item }) => renderItem(item)}
            CellRendererComponent={Cell}
            ListHeaderComponent={props.header}
            ListFooterComponent={props.footer}
            contentContainerStyle={props.contentStyle}
          />
        </MoveContext>
      </SortableContext>
    </DndContext>
  );
}
