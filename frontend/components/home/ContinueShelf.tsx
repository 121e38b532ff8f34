import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EpisodeCard } from '@/components/catalog/EpisodeCard';
import { Shelf } from '@/components/catalog/Shelf';
import { HeardBar } from '@/components/player/HeardBar';
import { useTimeLeft } from '@/components/player/useTimeLeft';
import { Text } from '@/components/ui/Text';
import { useListening } from '@/stores/listening';
import { space } from '@/theme';

function BegunCard({ episode }: { episode: PlayableEpisode }) {
  const { text } = useTimeLeft(episode);
  return (
    <EpisodeCard episode={episode}>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <HeardBar episode={episode} />
        </View>
        <Text variant="pill" color="accent" numberOfLines={1}>
          {text}
        </Text>
      </View>
    </EpisodeCard>
  );
}

export function ContinueShelf() {
  const { t } = useTranslation();
  const episodes = useListening(({ unfinished }) => unfinished);
  if (episodes.length === 0) return null;
  return (
    <Shelf title={t('player.continueListening')}>
      {episodes.map((episode) => (
        <BegunCard key={episode.id} episode={episode} />
      ))}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1 },
});
