import type { Podcast } from '@mynah/core/api/podcasts';
import { can } from '@mynah/core/roles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Membership } from '@/components/team/Membership';
import { AddressField } from '@/components/ui/AddressField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { space } from '@/theme';
import { MainAction } from './MainAction';
import { PodcastSummary } from './PodcastSummary';
import { PodcastTools } from './PodcastTools';

/** What stands above a podcast's episodes. */
export function PodcastOverview({ podcast }: { podcast: Podcast }) {
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const edits = can(podcast.role, 'edit');
  return (
    <View style={styles.overview}>
      <View style={styles.about}>
        <PodcastSummary podcast={podcast} coverSize={desktop ? 144 : 104} titleVariant={desktop ? 'hero' : 'heading'} />
        {podcast.description !== '' && (
          <Text color="secondary" numberOfLines={3}>
            {podcast.description}
          </Text>
        )}
        <MainAction podcast={podcast} style={desktop && styles.snug} />
        {edits && <PodcastTools podcast={podcast} />}
        <Membership podcast={podcast} />
      </View>
      {edits && (
        <>
          <AddressField
            label={t('podcast.rss')}
            hint={t(`podcast.rssHint.${podcast.visibility}`)}
            url={podcast.rssUrl}
          />
          <SectionLabel title={t('podcast.episodes')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.xl, marginBottom: space.xs },
  about: { gap: space.lg },
  snug: { alignSelf: 'flex-start', minWidth: 144 },
});
