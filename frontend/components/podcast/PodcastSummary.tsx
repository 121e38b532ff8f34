import type { Podcast } from '@mynah/core/api/podcasts';
import { isTeamRole } from '@mynah/core/api/team';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROLE_LOOKS } from '@/components/team/role-looks';
import { Badge } from '@/components/ui/Badge';
import { Cover } from '@/components/ui/Cover';
import { Text, type TextProps } from '@/components/ui/Text';
import { space } from '@/theme';
import { languageName } from '@/utils/languages';

interface Props {
  podcast: Podcast;
  coverSize: number;
  titleVariant?: TextProps['variant'];
}

/** A podcast's cover beside its kind, its title and how much is in it. */
export function PodcastSummary({ podcast, coverSize, titleVariant = 'title' }: Props) {
  const { t } = useTranslation();
  const counts = [
    podcast.publishedCount > 0 && t('podcast.published', { count: podcast.publishedCount }),
    podcast.scheduledCount > 0 && t('podcast.scheduled', { count: podcast.scheduledCount }),
    podcast.draftCount > 0 && t('podcast.drafts', { count: podcast.draftCount }),
  ].filter((count) => count !== false);
  return (
    <View style={styles.summary}>
      <Cover url={podcast.coverUrl} size={coverSize} />
      <View style={styles.words}>
        <Text variant="overline">
          {t(`categories.${podcast.category}`)} · {languageName(podcast.language)}
        </Text>
        <Text variant={titleVariant} align="left" numberOfLines={3}>
          {podcast.title}
        </Text>
        <View style={styles.counts}>
          {counts.length === 0 && <Text variant="summary">{t('podcast.nothingPublished')}</Text>}
          {counts.map((count, index) => (
            <Text key={count} variant="summary">
              {index < counts.length - 1 ? `${count}\u00a0·` : count}
            </Text>
          ))}
        </View>
        <View style={styles.badges}>
          {podcast.visibility === 'private' && <Badge label={t('podcastEditor.private.label')} icon={Lock} />}
          {isTeamRole(podcast.role) && <Badge label={t(`team.roles.${podcast.role}`)} {...ROLE_LOOKS[podcast.role]} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
