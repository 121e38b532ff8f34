import type { Show } from '@mynah/core/api/catalog';
import type { Category } from '@mynah/core/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_WIDTH } from '@/components/catalog/CoverCard';
import { ShowCard } from '@/components/catalog/ShowCard';
import { PagedList } from '@/components/ui/PagedList';
import { useShows } from '@/hooks/useCatalog';
import { space } from '@/theme';
import { CardSkeletons } from './CardSkeletons';
import { NoShows } from './NoShows';
import { useHomeLayout } from './useHomeLayout';
import { useWayToDownloads } from './useWayToDownloads';

const GAP = space.md;

/** Every show of a category, or of all of them, the most heard first. */
export function ShowGrid({ category, language }: { category?: Category; language?: string }) {
  const { t } = useTranslation();
  const shows = useShows({ category, language });
  const toDownloads = useWayToDownloads();
  const { columns, width, style } = useHomeLayout({ narrowest: CARD_WIDTH, gap: GAP, fewest: 2 });
  const sizeOf = ({ episodeCount: count }: Show) =>
    count > 0 ? t('catalog.episodeCount', { count }) : t('catalog.noEpisodes');
  return (
    <PagedList
      key={`${columns} ${category} ${language}`}
      query={shows}
      numColumns={columns}
      contentContainerStyle={style}
      columnWrapperStyle={styles.row}
      ItemSeparatorComponent={null}
      renderItem={(show) => <ShowCard show={show} width={width} caption={category && sizeOf(show)} />}
      skeleton={<CardSkeletons count={columns * 2} width={width} />}
      offlineAction={toDownloads}
      empty={<NoShows category={category} language={language} />}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: GAP, marginBottom: GAP } });
