import type { PlayableEpisode } from '@mynah/core/api/catalog';
import type { Playlist } from '@mynah/core/api/playlists';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PictureRow, PICTURE_SIZE } from '@/components/catalog/PictureRow';
import { PlayFace, usePlayToggle } from '@/components/player/PlayDisc';
import { useTimeLeft } from '@/components/player/useTimeLeft';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { usePlayer } from '@/stores/player';
import { space } from '@/theme';

interface Props {
  episode: PlayableEpisode;
  playlist?: Playlist;
  /** Said after its length. */
  note?: string;
  menu: MenuAction[];
  handle?: ReactNode;
}

/** An episode that the listener has already chosen, so a tap plays it. */
export function KeptEpisodeRow({ episode, playlist, note, menu, handle }: Props) {
  const { t } = useTranslation();
  const toggle = usePlayToggle(episode, playlist);
  const { text, isFinished } = useTimeLeft(episode);
  const isCurrent = usePlayer((player) => player.episode?.id === episode.id);
  const open = { label: t('player.goToEpisode'), icon: Info, onPress: () => router.push(`/episode/${episode.id}`) };
  return (
    <PictureRow
      {...toggle}
      overline={episode.showTitle}
      title={episode.title}
      titleColor={isCurrent ? 'accent' : undefined}
      picture={
        <View>
          <Cover url={episode.coverUrl} size={PICTURE_SIZE} />
          <View style={styles.corner}>
            <PlayFace episode={episode} size={28} quiet />
          </View>
        </View>
      }
      actions={
        <>
          <ActionMenu title={episode.title} actions={[open, ...menu]} />
          {handle}
        </>
      }
    >
      <Text variant="pill" color={isFinished ? 'faint' : 'accent'} align="left" numberOfLines={2}>
        {note ? `${text} · ${note}` : text}
      </Text>
    </PictureRow>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: -space.xs, bottom: -space.xs } });
