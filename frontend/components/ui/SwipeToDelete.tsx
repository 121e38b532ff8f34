import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ComponentProps, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { makeStyles, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 88;
const FULL_SWIPE = 200;

/** The library's types leave out its children. */
const Row = SwipeRow as unknown as ComponentType<
  ComponentProps<typeof SwipeRow> & { ref: Ref<SwipeRow<unknown>>; children: ReactNode }
>;

interface Props {
  /** One word, such as Delete or Remove. */
  label: string;
  onDelete: () => void;
  disabled?: boolean;
  children: ReactNode;
}

/**
 * A row that slides left to uncover a button, and deletes at once when it is slid far. Not everyone can swipe, so the
 * row must also hold a button or a menu item that does the same.
 */
export function SwipeToDelete({ label, onDelete, disabled, children }: Props) {
  const styles = useStyles();
  const row = useRef<SwipeRow<unknown>>(null);
  const [moved, setMoved] = useState(false);

  function remove() {
    row.current?.closeRow();
    onDelete();
  }

  if (disabled) return children;
  return (
    <Row
      ref={row}
      style={styles.frame}
      rightOpenValue={-BUTTON_WIDTH}
      directionalDistanceChangeThreshold={space.md}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      friction={14}
      tension={120}
      restSpeedThreshold={5}
      restDisplacementThreshold={1}
      useNativeDriver={Platform.OS !== 'web'}
      swipeGestureBegan={() => setMoved(true)}
      swipeGestureEnded={(_key, { gestureState }) => {
        // The library opens the row right after this call, so closing it has to wait.
        if (moved && gestureState.dx < -FULL_SWIPE) queueMicrotask(remove);
      }}
      onRowDidClose={() => setMoved(false)}
    >
      <View style={[styles.behind, moved && styles.uncovered]}>
        {moved && (
          <Touchable aria-label={label} style={styles.button} onPress={remove}>
            <Icon icon={Trash} color="onRecord" />
            <Text variant="pill" color="onRecord" numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.face}>
        {children}
        {/* Takes the tap that closes the row, and the click with which a mouse ends its swipe. */}
        {moved && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => row.current?.closeRow()}
          />
        )}
      </View>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', marginHorizontal: -space.lg },
  behind: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  uncovered: { backgroundColor: colors.record },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  face: { paddingHorizontal: space.lg, backgroundColor: colors.page, userSelect: 'none', touchAction: 'pan-y' },
}));
