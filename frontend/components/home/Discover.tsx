import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EpisodeRow } from '@/components/catalog/EpisodeRow';
import { PagedList } from '@/components/ui/PagedList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useNewEpisodes } from '@/hooks/useCatalog';
import { space } from '@/theme';
import { NoShows } from './NoShows';
import { InvitedShelf, SubscribedShelf, TrendingShelf } from './Shelves';

/** Shelves, and under them the newest episodes. */
export function Discover({ language, onSeeAll }: { language?: string; onSeeAll: () => void }) {
  const { t } = useTranslation();
  const episodes = useNewEpisodes(language);
  return (
    <PagedList
      query={episodes}
      header={
        <View style={styles.shelves}>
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
      renderItem={(episode) => <EpisodeRow episode={episode} />}
      empty={<NoShows language={language} />}
    />
  );
}

const styles = StyleSheet.create({
  shelves: { marginTop: -space.lg },
  label: { marginTop: space.lg },
});
