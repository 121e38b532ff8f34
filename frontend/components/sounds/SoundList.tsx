import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { Entry } from '@/services/sounds/entries';
import type { Line } from '@/services/sounds/listing';
import { space } from '@/theme';
import { SHELF_ICONS } from './artwork';
import { FilterBar } from './FilterBar';
import type { Browsing } from './useBrowsing';

interface Props {
  browsing: Browsing;
  /** More lines are on their way. */
  isLoading: boolean;
  /** The entry that is open. The list scrolls to show all of it. */
  openKey?: string;
  notice: ReactNode;
  /** Shown for a shelf that has nothing on it. */
  bareShelf?: ReactNode;
  renderEntry: (entry: Entry, divided: boolean) => ReactElement;
}

function NothingFound({ browsing, bareShelf }: Pick<Props, 'browsing' | 'bareShelf'>) {
  const { t } = useTranslation();
  const { query, isFiltered, shelf, setText, setFilters } = browsing;
  if (query || isFiltered) {
    const cause = query ? 'search' : 'filters';
    const clear = () => (query ? setText('') : setFilters({}));
    return (
      <EmptyState
        icon={SearchX}
        title={t(`sounds.empty.${cause}.title`, { text: query })}
        message={t(`sounds.empty.${cause}.message`)}
        action={{ label: t(`sounds.empty.${cause}.clear`), variant: 'secondary', onPress: clear }}
      />
    );
  }
  return (
    bareShelf ?? (
      <EmptyState
        icon={SHELF_ICONS[shelf]}
        title={t('sounds.empty.shelf.title')}
        message={t('sounds.empty.shelf.message')}
      />
    )
  );
}

export function SoundList({ browsing, isLoading, openKey, notice, bareShelf, renderEntry }: Props) {
  const { t } = useTranslation();
  const { lines, query, shelf, choices, filters, isFiltered, setFilters } = browsing;
  const paddingBottom = useBottomInset() + space.md;
  const list = useRef<FlatList<Line>>(null);
  const frame = useRef<View>(null);
  const opened = useRef<View>(null);
  const scrolled = useRef(0);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, shelf]);

  useEffect(() => {
    frame.current?.measureInWindow((_x, frameY, _width, frameHeight) =>
      opened.current?.measureInWindow((_x, endY) => {
        const hidden = endY + space.sm - (frameY + frameHeight - paddingBottom);
        if (hidden > 0) list.current?.scrollToOffset({ offset: scrolled.current + hidden });
      }),
    );
  }, [openKey, paddingBottom]);

  function renderLine({ item, index }: { item: Line; index: number }) {
    if ('heading' in item) {
      if (index === 0 && isFiltered && !query) {
        return (
          <SectionLabel
            title={item.heading(t)}
            action={{ label: t('sounds.showAll'), onPress: () => setFilters({}) }}
          />
        );
      }
      return (
        <View style={[styles.heading, index > 0 && styles.laterHeading]}>
          <SectionLabel title={item.heading(t)} />
        </View>
      );
    }
    const above = lines[index - 1];
    return (
      <>
        {renderEntry(item, above !== undefined && !('heading' in above) && above.key !== openKey)}
        {item.key === openKey && <View ref={opened} collapsable={false} />}
      </>
    );
  }

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <FlatList
        ref={list}
        data={lines}
        renderItem={renderLine}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        ListHeaderComponent={
          <>
            {!query && <FilterBar shelf={shelf} choices={choices} filters={filters} onChange={setFilters} />}
            {notice && <View style={styles.notice}>{notice}</View>}
          </>
        }
        ListEmptyComponent={isLoading ? null : <NothingFound browsing={browsing} bareShelf={bareShelf} />}
        ListFooterComponent={isLoading ? <SkeletonRows count={3} /> : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  notice: { marginVertical: space.xs },
  heading: { paddingTop: space.sm, paddingBottom: space.xs },
  laterHeading: { marginTop: space.sm },
});
