import type { PlaylistSummary } from '@mynah/core/api/playlists';
import { LIMITS } from '@mynah/core/limits';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { PictureRow, PICTURE_SIZE } from '@/components/catalog/PictureRow';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { NameSheet } from '@/components/ui/NameSheet';
import { QueryView } from '@/components/ui/QueryView';
import { useColumnStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useChangePlaylist, usePlaylists } from '@/hooks/usePlaylists';
import { playlistsApi } from '@/services/api/playlists';
import { space } from '@/theme';
import { describeLength } from './describe';
import { PlaylistCover } from './PlaylistCover';

function PlaylistRow({ playlist }: { playlist: PlaylistSummary }) {
  return (
    <PictureRow
      href={`/playlist/${playlist.id}`}
      picture={<PlaylistCover urls={playlist.coverUrls} size={PICTURE_SIZE} />}
      title={playlist.name}
    >
      <Text variant="caption">{describeLength(playlist)}</Text>
    </PictureRow>
  );
}

export function PlaylistList() {
  const { t } = useTranslation();
  const column = useColumnStyle();
  const query = usePlaylists();
  const { mutateAsync } = useChangePlaylist();
  const [naming, setNaming] = useState(false);
  const create = { label: t('playlists.new'), icon: Plus, onPress: () => setNaming(true) };
  return (
    <>
      <FlatList
        data={query.data}
        renderItem={({ item }) => <PlaylistRow playlist={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          query.data?.length ? <Button variant="secondary" style={styles.create} {...create} /> : null
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={ListMusic}
                title={t('playlists.none')}
                message={t('playlists.noneMessage')}
                action={create}
              />
            )}
          </QueryView>
        }
        contentContainerStyle={column}
      />
      <NameSheet
        title={t('playlists.new')}
        label={t('playlists.name')}
        longest={LIMITS.playlistName}
        open={naming}
        onSave={(name) => mutateAsync(() => playlistsApi.create(name))}
        onClose={() => setNaming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ create: { marginBottom: space.sm } });
