import type { Merge } from '@mynah/core/api/episodes';
import { useMutation } from '@tanstack/react-query';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { takeAudioFocus } from '@/services/audio-focus';
import { files } from '@/services/files';
import { output } from '@/services/preview/output';
import { formatClock } from '@/utils/format';
import { PlayButton } from '../PlayButton';
import { formatLength } from '../segment-look';

/** A phone's share sheet does both. */
const SAVING =
  Platform.OS === 'web'
    ? ({ icon: Download, label: 'merge.save' } as const)
    : ({ icon: Share2, label: 'merge.share' } as const);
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

  useEffect(() => {
    let isOpen = true;
    takeAudioFocus(() => isOpen && player.pause());
    return () => void (isOpen = false);
  }, [player]);

  async function play() {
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

/** The finished MP3, to hear and to keep. */
export function MergedAudio({ title, merge, isCurrent }: { title: string; merge: Merge; isCurrent: boolean }) {
  const { t } = useTranslation();
  const { url, downloadUrl, durationMs } = merge;
  const [tries, setTries] = useState(0);
  const saving = useMutation({ mutationFn: (address: string) => files.saveAs(address, `${title}.mp3`) });
  if (!url || !downloadUrl || !durationMs) return null;
  return (
    <>
      <Player key={tries} url={url} durationMs={durationMs} onRetry={() => setTries(tries + 1)} />
      <Button
        variant={isCurrent ? 'primary' : 'secondary'}
        icon={SAVING.icon}
        label={t(SAVING.label)}
        loading={saving.isPending}
        onPress={() => saving.mutate(downloadUrl)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  timeline: { flex: 1, marginTop: -8 },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6, pointerEvents: 'none' },
});
