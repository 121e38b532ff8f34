import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomInset } from '@/hooks/useBottomInset';
import { radius, space } from '@/theme';
import { Capsules } from './Capsules';
import { FaultNotice } from './FaultNotice';
import { Timeline } from './Timeline';
import { Transport } from './Transport';
import { UpNext } from './UpNext';

const WIDEST = 440;
const SMALLEST_COVER = 56;
const ROOMY_FROM_HEIGHT = 700;
const TWO_LINES_FROM_HEIGHT = 440;

const ROOMY = { edge: space.xl, gap: space.lg, title: 24, disc: 84 };
const TIGHT = { edge: space.md, gap: space.sm, title: 20, disc: 64 };

/** The largest square that fits in the room which the controls leave. */
function FittedCover({ url, beside }: { url: string; beside: boolean }) {
  const [side, setSide] = useState(0);
  return (
    <View
      style={[styles.coverRoom, beside ? styles.half : styles.above]}
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.floor(Math.min(layout.width, layout.height)))}
    >
      {side >= SMALLEST_COVER && (
        <View style={styles.cover}>
          <Cover url={url} size={side} borderRadius={Math.min(radius.xxl, side / 6)} />
        </View>
      )}
    </View>
  );
}

export function FullPlayer({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const beside = width > height;
  const { edge, gap, title, disc } = height >= ROOMY_FROM_HEIGHT ? ROOMY : TIGHT;
  const padding = { rowGap: edge, paddingTop: edge, paddingBottom: Math.max(useBottomInset() + gap, edge + gap / 2) };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.page, beside && styles.sideBySide, padding]}
    >
      <FittedCover url={episode.coverUrl} beside={beside} />
      <View style={[styles.controls, beside ? styles.half : styles.below, { gap }]}>
        <View>
          <Text
            variant="hero"
            size={title}
            role="heading"
            aria-level={2}
            align="center"
            numberOfLines={height >= TWO_LINES_FROM_HEIGHT ? 2 : 1}
          >
            {episode.title}
          </Text>
          <Touchable
            role="link"
            aria-label={t('catalog.goToShow', { show: episode.showTitle })}
            feedback="fade"
            style={styles.show}
            onPress={() => router.replace(`/show/${episode.podcastId}`)}
          >
            <Text size={16} weight={700} color="accent" align="center" numberOfLines={1}>
              {episode.showTitle}
            </Text>
          </Touchable>
        </View>
        <FaultNotice episodeId={episode.id} />
        <Timeline episode={episode} />
        <Transport episode={episode} size={disc} gap={space.xxl} />
        <Capsules chaptersOf={episode} />
        <UpNext />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl },
  sideBySide: { flexDirection: 'row', columnGap: '5%' },
  half: { flex: 1, maxWidth: WIDEST },
  above: { flexGrow: 1, maxHeight: WIDEST },
  below: { alignSelf: 'center', width: '100%', maxWidth: WIDEST },
  coverRoom: { alignItems: 'center', justifyContent: 'center' },
  cover: { position: 'absolute' },
  controls: { justifyContent: 'center', minWidth: 272 },
  show: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    marginTop: -space.xs,
    marginBottom: -space.sm,
    borderRadius: radius.md,
  },
});
