import type { Episode } from '@mynah/core/api/episodes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, type ColorName } from '@/theme';
import { formatAgo, formatDuration } from '@/utils/format';
import { OwnEpisodeMenu } from './OwnEpisodeMenu';

const STATUS_COLORS: Record<Episode['status'], ColorName> = {
  draft: 'secondary',
  scheduled: 'effects',
  published: 'accent',
  failed: 'danger',
};

/** An episode as its creator sees it. */
export function OwnEpisodeRow({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { id, title, status, merge, updatedAt } = episode;
  return (
    <View style={styles.row}>
      <Touchable role="link" style={styles.link} onPress={() => router.push(`/studio/${id}`)}>
        <Text variant="title" align="left" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.facts}>
          <Badge label={t(`podcast.status.${status}`)} color={STATUS_COLORS[status]} />
          {merge.durationMs !== null && (
            <Text variant="pill" color="accent">
              {formatDuration(merge.durationMs)}
            </Text>
          )}
          <Text variant="caption">{t('podcast.edited', { when: formatAgo(updatedAt) })}</Text>
        </View>
      </Touchable>
      <OwnEpisodeMenu episode={episode} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  link: { flex: 1, gap: 6, paddingHorizontal: space.sm, paddingVertical: space.md, borderRadius: radius.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
