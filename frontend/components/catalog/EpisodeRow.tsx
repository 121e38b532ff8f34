import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DownloadIcon } from '@/components/downloads/DownloadButton';
import { PlayDisc } from '@/components/player/PlayDisc';
import { AddToPlaylistIcon } from '@/components/playlists/AddToPlaylistIcon';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';
import { EpisodeTime } from './EpisodeTime';

interface Props {
  episode: PlayableEpisode;
  /** Leaves out the show's name and cover, for a list that stands under them. */
  withinShow?: boolean;
}

export const EpisodeRow = memo(function EpisodeRow({ episode, withinShow }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={t('catalog.episodeOf', { title: episode.title, show: episode.showTitle })}
        style={styles.link}
        onPress={() => router.push(`/episode/${episode.id}`)}
      >
        <View style={styles.words}>
          {!withinShow && (
            <Text variant="overline" align="left" numberOfLines={1}>
              {episode.showTitle}
            </Text>
          )}
          <Text variant="title" align="left" numberOfLines={2}>
            {episode.title}
          </Text>
          {!!episode.summary && (
            <Text variant="summary" align="left" numberOfLines={2}>
              {episode.summary}
            </Text>
          )}
        </View>
        {!withinShow && <Cover url={episode.coverUrl} size={82} />}
      </Touchable>
      <View style={styles.foot}>
        <View style={styles.words}>
          <EpisodeTime episode={episode} />
        </View>
        <AddToPlaylistIcon episode={episode} />
        <DownloadIcon episode={episode} />
        <PlayDisc episode={episode} size={34} quiet />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, paddingBottom: 2 },
  link: {
    flexDirection: 'row',
    gap: space.lg,
    padding: space.sm,
    paddingBottom: space.xs,
    marginHorizontal: -space.sm,
    borderRadius: radius.lg,
  },
  words: { flex: 1, gap: space.xs },
  foot: { flexDirection: 'row', alignItems: 'center', marginRight: -space.xs },
});
