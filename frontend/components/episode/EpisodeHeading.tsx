import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Masthead } from '@/components/catalog/Masthead';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';
import { formatDate, formatDuration } from '@/utils/format';

export function EpisodeHeading({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const overline = `${formatDate(episode.publishedAt)} · ${formatDuration(episode.durationSec * 1000)}`;
  return (
    <Masthead coverUrl={episode.coverUrl} overline={overline} title={episode.title}>
      <Touchable
        role="link"
        aria-label={t('catalog.goToShow', { show: episode.showTitle })}
        feedback="fade"
        style={styles.show}
        onPress={() => router.navigate(`/show/${episode.podcastId}`)}
      >
        <Text variant="strong" color="accent" align="left" numberOfLines={2} style={styles.name}>
          {episode.showTitle}
        </Text>
        <Icon icon={ChevronRight} size={16} color="accent" />
      </Touchable>
      {episode.explicit && <Badge color="effects" label={t('catalog.explicit')} style={styles.badge} />}
    </Masthead>
  );
}

const styles = StyleSheet.create({
  show: { flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -space.sm, borderRadius: radius.md },
  name: { flexShrink: 1 },
  badge: { alignSelf: 'flex-start' },
});
