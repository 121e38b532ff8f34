import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { useWidth } from '@/hooks/useWidth';
import { IconButton } from './IconButton';

interface Props {
  /** The parent's side padding, so that the row can scroll to its very edges. */
  bleed?: number;
  children: ReactNode;
}

/** A row that scrolls sideways. On a desktop it has arrows, since a mouse cannot swipe. */
export function Rail({ bleed = 0, children }: Props) {
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const scroller = useRef<ScrollView>(null);
  const { width, onLayout } = useWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [x, setX] = useState(0);
  const turn = (direction: number) => scroller.current?.scrollTo({ x: x + direction * width * 0.7 });
  return (
    <View style={[styles.rail, { marginHorizontal: -bleed }]} onLayout={onLayout}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: bleed }}
        scrollEventThrottle={100}
        onContentSizeChange={(measured) => setContentWidth(measured)}
        onScroll={desktop ? ({ nativeEvent }) => setX(nativeEvent.contentOffset.x) : undefined}
      >
        {children}
      </ScrollView>
      {desktop && x > 1 && (
        <IconButton
          {...ARROW}
          icon={ChevronLeft}
          label={t('common.scrollBack')}
          style={styles.back}
          onPress={() => turn(-1)}
        />
      )}
      {desktop && x + width < contentWidth - 1 && (
        <IconButton
          {...ARROW}
          icon={ChevronRight}
          label={t('common.scrollOn')}
          style={styles.on}
          onPress={() => turn(1)}
        />
      )}
    </View>
  );
}

const ARROW = { variant: 'raised', size: 30, iconSize: 16 } as const;

const styles = StyleSheet.create({
  rail: { justifyContent: 'center' },
  back: { position: 'absolute', left: 0 },
  on: { position: 'absolute', right: 0 },
});
