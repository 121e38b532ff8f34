import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { formatClock } from '@mynah/core/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useChapter, useProgressMs } from '@/hooks/usePlayer';
import { seekIn } from '@/services/player/controls';
import { space } from '@/theme';
import { useWaitingText } from './useWaitingText';

/** The slider, over the time gone, the chapter and the time left. */
export function Timeline({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const [draggedMs, setDraggedMs] = useState<number>();
  const progressMs = useProgressMs(episode.id);
  const chapter = useChapter(episode);
  const waiting = useWaitingText(episode.id);
  const durationMs = episode.durationSec * 1000;
  const shownMs = draggedMs ?? progressMs;
  return (
    <View>
      <Slider
        label={t('player.position')}
        value={progressMs}
        valueText={t('player.positionOf', { position: formatClock(shownMs), length: formatClock(durationMs) })}
        max={durationMs}
        step={1000}
        onChange={setDraggedMs}
        onCommit={(toMs) => {
          setDraggedMs(undefined);
          seekIn(episode, toMs);
        }}
      />
      <View style={styles.times}>
        <Text variant="pill" color="faint" tabular style={styles.time}>
          {formatClock(shownMs)}
        </Text>
        <Text variant="caption" aria-live="polite" align="center" numberOfLines={1} style={styles.note}>
          {waiting ?? chapter?.title}
        </Text>
        <Text variant="pill" color="faint" align="right" tabular style={styles.time}>
          −{formatClock(durationMs - shownMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 20,
    marginTop: -space.sm,
    pointerEvents: 'none',
  },
  time: { minWidth: 48 },
  note: { flex: 1 },
});
