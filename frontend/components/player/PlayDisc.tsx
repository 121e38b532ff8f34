import type { PlayableEpisode } from '@mynah/core/api/catalog';
import type { Playlist } from '@mynah/core/api/playlists';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsBuffering, useIsPlaying } from '@/hooks/usePlayer';
import { pause, playEpisode } from '@/services/player/controls';
import { makeStyles, radius, tint, useColors } from '@/theme';

const GLOWS_FROM = 56;

interface Props {
  episode: PlayableEpisode;
  size: number;
  /** Takes the accent colour only while it plays, as suits one of many in a list. */
  quiet?: boolean;
}

/** The props of a `Touchable` that plays or pauses an episode. */
export function usePlayToggle(episode: PlayableEpisode, playlist?: Playlist) {
  const { t } = useTranslation();
  const playing = useIsPlaying(episode.id);
  return {
    'aria-label': t(playing ? 'player.pause' : 'player.play', { title: episode.title }),
    onPress: playing ? pause : () => playEpisode(episode, { playlist }),
  };
}

/** The drawing alone, for a row that is itself the button. */
export function PlayFace({ episode, size, quiet }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const playing = useIsPlaying(episode.id);
  const buffering = useIsBuffering(episode.id);
  const isLit = playing || !quiet;
  const ink = isLit ? 'onAccent' : 'text';
  return (
    <View
      style={[
        styles.round,
        isLit ? styles.lit : styles.dim,
        size >= GLOWS_FROM && styles.glow,
        { width: size, height: size },
      ]}
    >
      {buffering ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        <Icon icon={playing ? Pause : Play} size={Math.round(size * 0.42)} color={ink} filled />
      )}
    </View>
  );
}

export function PlayDisc(props: Props) {
  const styles = useStyles();
  return (
    <Touchable {...usePlayToggle(props.episode)} feedback="fade" style={styles.round}>
      <PlayFace {...props} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  lit: { backgroundColor: colors.accent },
  dim: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.raised },
  glow: { boxShadow: `0 6px 24px ${tint(colors.accent, 0.4)}` },
}));
