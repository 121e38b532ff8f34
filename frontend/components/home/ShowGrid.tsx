import type { Show } from '@mynah/core/api/catalog';
import type { Category } from '@mynah/core/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_WIDTH } from '@/components/catalog/CoverCard';
import { ShowCard } from '@/components/catalog/ShowCard';
import { PagedList } from '@/components/ui/PagedList';
import { useShows } from '@/hooks/useCatalog';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { layout, space } from '@/theme';
import { CardSkeletons } from './CardSkeletons';
import { NoShows } from './NoShows';

const GAP = space.md;

function useGrid() {
  const { left, right } = useSafeAreaInsets();
  const screen = useWindowDimensions().width - left - right - (useIsDesktop() ? layout.sidebar : 0);
  const room = Math.min(screen, layout.column) - 2 * space.lg + GAP;
  const columns = Math.max(2, Math.floor(room / (CARD_WIDTH + GAP)));
  return { columns, width: Math.floor(room / columns) - GAP };
}

/** Every show of a category, or of all of them, the most heard first. */
export function ShowGrid({ category, language }: { category?: Category; language?: string }) {
  const { t } = useTranslation();
  const shows = useShows({ category, language });
  const { columns, width } = useGrid();
  const sizeOf = ({ episodeCount: count }: Show) =>
    count > 0 ? t('catalog.episodeCount', { count }) : t('catalog.noEpisodes');
  return (
    <PagedList
      key={`${columns} ${category} ${language}`}
      query={shows}
      numColumns={columns}
      columnWrapperStyle={styles.row}
      ItemSeparatorComponent={null}
      renderItem={(show) => <ShowCard show={show} width={width} caption={category && sizeOf(show)} />}
      skeleton={<CardSkeletons count={columns * 2} width={width} />}
      empty={<NoShows category={category} language={language} />}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: GAP, marginBottom: GAP } });
