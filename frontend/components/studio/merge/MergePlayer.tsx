import type { Merge } from '@mynah/core/api/episodes';
import { formatClock } from '@mynah/core/clock';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { takeAudioFocus } from '@/services/audio-focus';
import { output } from '@/services/preview/output';
import { PlayButton } from '../PlayButton';
import { formatLength } from '../segment-look';

const NEAR_END_MS = 200;

function Player({ url, durationMs, onRetry }: { url: string; durationMs: number; onRetry: () => void }) {
  const { t } = useTranslation();
  // Each reply signs the address anew, which must not restart the audio.
  const [firstUrl] = useState(url);
  const player = useAudioPlayer(firstUrl, { updateInterval: 250 });
  const { playing, currentTime, error } = useAudioPlayerStatus(player);
  const positionMs = Math.min(currentTime * 1000, durationMs);
  const isOver = positionMs > durationMs - NEAR_END_MS;
  const [position, length] = [isOver ? formatLength(durationMs) : formatClock(positionMs), formatLength(durationMs)];

  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function play() {
    takeAudioFocus(() => isOpen.current && player.pause());
    output.wake();
    if (isOver) await player.seekTo(0);
    player.play();
  }

  if (error) return <Notice message={t('merge.unplayable')} action={{ label: t('common.retry'), onPress: onRetry }} />;
  return (
    <Card style={styles.player}>
      <PlayButton
        label={t('merge.playResult')}
        playing={playing}
        size={48}
        onPress={() => (playing ? player.pause() : void play())}
      />
      <View style={styles.timeline}>
        <Slider
          label={t('merge.position')}
          value={positionMs}
          valueText={t('studio.positionOf', { position, length })}
          max={durationMs}
          step={durationMs / 200}
          onCommit={(ms) => void player.seekTo(ms / 1000)}
        />
        <View style={styles.times}>
          <Text variant="pill" tabular>
            {position}
          </Text>
          <Text variant="caption" tabular>
            {length}
          </Text>
        </View>
      </View>
    </Card>
  );
}

/** Plays the last finished merge, if there is one. */
export function MergePlayer({ merge: { url, durationMs } }: { merge: Merge }) {
  const [tries, setTries] = useState(0);
  if (!url || !durationMs) return null;
  const [file] = url.split('?');
  return <Player key={`${file} ${tries}`} url={url} durationMs={durationMs} onRetry={() => setTries(tries + 1)} />;
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  timeline: { flex: 1, marginTop: -8 },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6, pointerEvents: 'none' },
});
