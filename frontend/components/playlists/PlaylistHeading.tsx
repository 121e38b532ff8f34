import type { Playlist } from '@mynah/core/api/playlists';
import { sum } from '@mynah/core/numbers';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { pause, playEpisode, resume } from '@/services/player/controls';
import { usePlayer, type PlayerState } from '@/stores/player';
import { space } from '@/theme';
import { describeLength } from './describe';
import { PlaylistCover } from './PlaylistCover';

function stepFor(id: string, { playlistId, status, positionMs, upNext }: PlayerState) {
  if (playlistId !== id) return 'playAll';
  if (status !== 'paused') return 'pause';
  return positionMs > 0 || upNext.length > 0 ? 'resume' : 'playAll';
}

export function PlaylistHeading({ playlist }: { playlist: Playlist }) {
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const { id, name, episodes } = playlist;
  const step = usePlayer((player) => stepFor(id, player));
  const steps = { pause, resume, playAll: () => playEpisode(episodes[0]!, { playlist }) };
  const durationSec = sum(episodes.map((episode) => episode.durationSec));
  return (
    <View style={styles.heading}>
      <PlaylistCover urls={[...new Set(episodes.map(({ coverUrl }) => coverUrl))]} size={desktop ? 160 : 112} />
      <View style={styles.words}>
        <Text variant="hero" size={desktop ? 32 : 20} role="heading" aria-level={2} align="left">
          {name}
        </Text>
        <Text variant="summary">{describeLength({ episodeCount: episodes.length, durationSec })}</Text>
        <Button
          icon={step === 'pause' ? Pause : Play}
          label={t(`playlists.${step}`)}
          style={styles.play}
          onPress={steps[step]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.lg, marginBottom: space.lg },
  words: { flex: 1, gap: space.xs },
  play: { alignSelf: 'flex-start', minWidth: 116, marginTop: space.sm },
});
