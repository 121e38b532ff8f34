import type { Podcast } from '@mynah/core/api/podcasts';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PlanBadge } from '@/components/account/PlanBadge';
import { TeamInvitations } from '@/components/team/TeamInvitations';
import { useColumnStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { PodcastCard } from './PodcastCard';

export function Dashboard({ podcasts }: { podcasts: Podcast[] }) {
  const { t } = useTranslation();
  const column = useColumnStyle();
  return (
    <FlatList
      data={podcasts}
      renderItem={({ item }) => <PodcastCard podcast={item} />}
      contentContainerStyle={[column, styles.cards]}
      ListHeaderComponent={
        <View style={styles.header}>
          <TeamInvitations />
          <View style={styles.top}>
            <Text variant="section" role="heading" aria-level={2}>
              {t('create.yourPodcasts')}
            </Text>
            <PlanBadge />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  header: { gap: space.xl },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
