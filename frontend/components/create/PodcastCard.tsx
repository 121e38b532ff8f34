import type { Podcast } from '@mynah/core/api/podcasts';
import { can } from '@mynah/core/roles';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { episodeCountOf } from '@/components/podcast/episode-count';
import { MainAction } from '@/components/podcast/MainAction';
import { PodcastSummary } from '@/components/podcast/PodcastSummary';
import { AddressField } from '@/components/ui/AddressField';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';

export function PodcastCard({ podcast }: { podcast: Podcast }) {
  const { t } = useTranslation();
  const open = () => router.push(`/podcasts/${podcast.id}`);
  const edits = can(podcast.role, 'edit');
  const awaitsFirst = edits && episodeCountOf(podcast) === 0;
  return (
    <Card style={styles.card}>
      <Touchable role="link" feedback="fade" style={styles.link} onPress={open}>
        <PodcastSummary podcast={podcast} coverSize={82} />
        <Icon icon={ChevronRight} color="faint" />
      </Touchable>
      {podcast.failedCount > 0 && (
        <Notice
          message={t('publish.failures', { count: podcast.failedCount })}
          action={{ label: t('publish.review'), onPress: open }}
        />
      )}
      <View style={styles.tools}>
        {edits && (
          <View style={styles.address}>
            <AddressField label={t('podcast.rss')} url={podcast.rssUrl} />
          </View>
        )}
        <MainAction podcast={podcast} variant={awaitsFirst ? 'primary' : 'secondary'} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.lg, borderRadius: radius.xl },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.lg },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.md },
  address: { flexGrow: 20, flexShrink: 1, flexBasis: 300 },
  button: { flexGrow: 1, minHeight: 46 },
});
