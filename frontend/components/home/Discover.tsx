import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EpisodeRow } from '@/components/catalog/EpisodeRow';
import { PagedList } from '@/components/ui/PagedList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useNewEpisodes, useRefreshCatalog } from '@/hooks/useCatalog';
import { space } from '@/theme';
import { ContinueShelf } from './ContinueShelf';
import { NoShows } from './NoShows';
import { InvitedShelf, SubscribedShelf, TrendingShelf } from './Shelves';
import { useHomeLayout } from './useHomeLayout';
import { useWayToDownloads } from './useWayToDownloads';

/** Shelves, and under them the newest episodes. */
export function Discover({ language, onSeeAll }: { language?: string; onSeeAll: () => void }) {
  const { t } = useTranslation();
  const episodes = useNewEpisodes(language);
  const refresh = useRefreshCatalog();
  const toDownloads = useWayToDownloads();
  const { columns, width, style } = useHomeLayout({ narrowest: 440, gap: space.xxl, fewest: 1 });
  return (
    <PagedList
      key={`${columns} ${language}`}
      query={episodes}
      numColumns={columns}
      contentContainerStyle={style}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      {...refresh}
      header={
        <View style={styles.shelves}>
          <ContinueShelf />
          <TrendingShelf language={language} onSeeAll={onSeeAll} />
          <SubscribedShelf />
          <InvitedShelf />
          {!!episodes.data?.length && (
            <View style={styles.label}>
              <SectionLabel title={t('catalog.newEpisodes')} />
            </View>
          )}
        </View>
      }
      renderItem={(episode) => (
        <View style={[styles.cell, { maxWidth: width }]}>
          <EpisodeRow episode={episode} />
        </View>
      )}
      offlineAction={toDownloads}
      empty={<NoShows language={language} />}
    />
  );
}

const styles = StyleSheet.create({
  shelves: { marginTop: -space.lg },
  row: { gap: space.xxl },
  cell: { flexGrow: 1, flexShrink: 1, width: '100%' },
  label: { marginTop: space.lg },
});
