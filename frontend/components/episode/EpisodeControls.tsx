import type { PlayableEpisode } from '@mynah/core/api/catalog';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { Capsules } from '@/components/player/Capsules';
import { FaultNotice } from '@/components/player/FaultNotice';
import { Timeline } from '@/components/player/Timeline';
import { Transport } from '@/components/player/Transport';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { choosePlaylistFor } from '@/stores/playlist-choice';
import { layout, radius, space } from '@/theme';
import { LoveButton } from './LoveButton';

/** The player's controls for one episode, whether or not it is the one playing, and the ways to love and keep it. */
export function EpisodeControls({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= layout.column;
  return (
    <View style={styles.controls}>
      <Card style={styles.card}>
        <Timeline episode={episode} />
        <View style={[styles.controls, isWide && styles.oneLine]}>
          <Transport episode={episode} size={60} gap={space.xl} />
          <Capsules />
        </View>
      </Card>
      <FaultNotice episodeId={episode.id} />
      <View style={styles.buttons}>
        <LoveButton episode={episode} />
        <DownloadButton episode={episode} style={styles.button} />
        <Button
          variant="secondary"
          icon={ListPlus}
          label={t('playlists.add')}
          style={styles.button}
          onPress={() => choosePlaylistFor(episode)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.md },
  card: { gap: space.sm, padding: space.lg, paddingTop: space.xs, borderRadius: radius.xl },
  oneLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingRight: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
