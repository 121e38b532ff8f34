import type { PlayableEpisode } from '@mynah/core/api/catalog';
import type { Playlist } from '@mynah/core/api/playlists';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import ListMinus from 'lucide-react-native/icons/list-minus';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeptEpisodeRow } from '@/components/library/KeptEpisodeRow';
import { Divider } from '@/components/ui/Divider';
import { ReorderHandle, ReorderList, useIsLifted } from '@/components/ui/ReorderList';
import { useColumnStyle } from '@/components/ui/Screen';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useDownload } from '@/hooks/useDownload';
import { useArrangePlaylist } from '@/hooks/usePlaylists';
import { startDownloads } from '@/services/downloads/actions';
import { toast } from '@/stores/toast';
import { makeStyles, space } from '@/theme';
import { PlaylistHeading } from './PlaylistHeading';

const NOTES = { done: 'downloads.downloaded', waiting: 'downloads.downloading' } as const;

interface RowProps {
  episode: PlayableEpisode;
  playlist: Playlist;
  arrange: ReturnType<typeof useArrangePlaylist>;
}

const Row = memo(function Row({ episode, playlist, arrange }: RowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const lifted = useIsLifted();
  const status = useDownload(episode.id)?.status;
  const note = status === 'done' || status === 'waiting' ? t(NOTES[status]) : undefined;

  function remove() {
    const order = playlist.episodes.indexOf(episode);
    arrange(episode, null);
    toast(t('playlists.removed', { name: playlist.name }), {
      label: t('common.undo'),
      onPress: () => arrange(episode, order),
    });
  }

  return (
    <View style={[styles.row, lifted && styles.lifted]}>
      <Divider />
      <SwipeToDelete label={t('playlists.remove')} onDelete={remove}>
        <KeptEpisodeRow
          episode={episode}
          playlist={playlist}
          note={note}
          handle={<ReorderHandle name={episode.title} />}
          menu={[
            {
              label: note ?? t('downloads.download'),
              icon: CircleArrowDown,
              disabled: !!note,
              onPress: () => void startDownloads(episode),
            },
            { label: t('playlists.removeEpisode'), icon: ListMinus, destructive: true, onPress: remove },
          ]}
        />
      </SwipeToDelete>
    </View>
  );
});

const keyOf = ({ id }: PlayableEpisode) => id;

export function PlaylistEpisodes({ playlist }: { playlist: Playlist }) {
  const column = useColumnStyle();
  const arrange = useArrangePlaylist(playlist.id);
  const renderItem = useCallback(
    (episode: PlayableEpisode) => <Row episode={episode} playlist={playlist} arrange={arrange} />,
    [playlist, arrange],
  );
  return (
    <ReorderList
      items={playlist.episodes}
      keyOf={keyOf}
      renderItem={renderItem}
      onMove={(key, order) =>
        arrange(
          playlist.episodes.find(({ id }) => id === key)!,
          order,
        )
      }
      rowsSwipe
      header={<PlaylistHeading playlist={playlist} />}
      contentStyle={column}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: { marginHorizontal: -space.lg, paddingHorizontal: space.lg },
  lifted: { backgroundColor: colors.page, boxShadow: `0 0 0 1px ${colors.accent}, 0 8px 24px #00000033` },
}));
