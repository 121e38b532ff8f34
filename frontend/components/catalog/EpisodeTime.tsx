import type { PlayableEpisode } from '@mynah/core/api/catalog';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatAgo, formatDuration } from '@/utils/format';

/** How long an episode is, and when it came out. */
export function EpisodeTime({ episode }: { episode: PlayableEpisode }) {
  return (
    <View style={styles.time}>
      <Icon icon={Clock} size={12} color="accent" />
      <Text variant="pill" color="accent" numberOfLines={1} style={styles.words}>
        {formatDuration(episode.durationSec * 1000)} · {formatAgo(episode.publishedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  words: { flexShrink: 1 },
});
