import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeardBar } from '@/components/player/HeardBar';
import { PlayDisc } from '@/components/player/PlayDisc';
import { useTimeLeft } from '@/components/player/useTimeLeft';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsEpisodeGone } from '@/hooks/useCatalog';
import { forgetUnfinished } from '@/stores/listening';
import { layout, makeStyles, radius, space } from '@/theme';

/** An episode that was left part of the way through. */
export function BegunCard({ episode, width }: { episode: PlayableEpisode; width: number }) {
  const { id, title, showTitle, coverUrl } = episode;
  const styles = useStyles();
  const { t } = useTranslation();
  const { text } = useTimeLeft(episode);
  const gone = useIsEpisodeGone(id);
  useEffect(() => {
    if (gone) forgetUnfinished(id);
  }, [gone, id]);

  return (
    <View style={[styles.frame, { width }]}>
      <Touchable
        role="link"
        aria-label={t('catalog.episodeOf', { title, show: showTitle })}
        style={styles.card}
        onPress={() => router.push(`/episode/${id}`)}
      >
        <Cover url={coverUrl} size={64} />
        <View style={styles.words}>
          <Text variant="strong" align="left" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" align="left" numberOfLines={1}>
            {showTitle}
          </Text>
          <View style={styles.progress}>
            <View style={styles.bar}>
              <HeardBar episode={episode} />
            </View>
            <Text variant="pill" color="accent" numberOfLines={1} style={styles.left}>
              {text}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={styles.play}>
        <PlayDisc episode={episode} size={40} quiet />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { justifyContent: 'center' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: layout.target + space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1, minWidth: space.lg },
  left: { flexShrink: 1 },
  play: { position: 'absolute', right: space.sm },
}));
