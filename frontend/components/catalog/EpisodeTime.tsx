import type { PlayableEpisode } from '@mynah/core/api/catalog';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { useTimeLeft } from '@/components/player/useTimeLeft';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatAgo } from '@/utils/format';

/** How long an episode is or how much of it is left, and when it came out. */
export function EpisodeTime({ episode }: { episode: PlayableEpisode }) {
  const { text, isFinished } = useTimeLeft(episode);
  const ink = isFinished ? 'faint' : 'accent';
  return (
    <View style={styles.time}>
      <Icon icon={isFinished ? Check : Clock} size={12} color={ink} />
      <Text variant="pill" color={ink} numberOfLines={2} style={styles.words}>
        {text} · {formatAgo(episode.publishedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  words: { flexShrink: 1 },
});
