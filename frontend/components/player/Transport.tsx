import type { PlayableEpisode } from '@mynah/core/api/catalog';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { skipIn } from '@/services/player/controls';
import { SKIP_MS } from '@/services/player/deck-types';
import { radius, useColors } from '@/theme';
import { PlayDisc } from './PlayDisc';

const SKIPS = { back: { Arrow: RotateCcw, byMs: -SKIP_MS }, forward: { Arrow: RotateCw, byMs: SKIP_MS } };

function Skip({ episode, way }: { episode: PlayableEpisode; way: keyof typeof SKIPS }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { Arrow, byMs } = SKIPS[way];
  const seconds = SKIP_MS / 1000;
  return (
    <Touchable aria-label={t(`player.${way}`, { seconds })} style={styles.skip} onPress={() => skipIn(episode, byMs)}>
      <Arrow size={38} strokeWidth={1.3} color={colors.text} aria-hidden />
      <Text size={11} weight={800} maxFontSizeMultiplier={1} style={styles.seconds}>
        {seconds}
      </Text>
    </Touchable>
  );
}

/** A play disc of the given size between the two skips. */
export function Transport({ episode, size, gap }: { episode: PlayableEpisode; size: number; gap: number }) {
  return (
    <View style={[styles.transport, { gap }]}>
      <Skip episode={episode} way="back" />
      <PlayDisc episode={episode} size={size} />
      <Skip episode={episode} way="forward" />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  skip: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  seconds: { position: 'absolute', paddingTop: 2 },
});
