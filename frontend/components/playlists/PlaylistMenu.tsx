import type { Playlist } from '@mynah/core/api/playlists';
import { LIMITS } from '@mynah/core/limits';
import { sum } from '@mynah/core/numbers';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { NameSheet } from '@/components/ui/NameSheet';
import { useChangePlaylist, useDeletePlaylist } from '@/hooks/usePlaylists';
import { playlistsApi } from '@/services/api/playlists';
import { startDownloads } from '@/services/downloads/actions';
import { confirm } from '@/stores/confirm';
import { formatBytes } from '@/utils/format';
import { goBack } from '@/utils/navigation';

export const PLAYLISTS_HREF = '/library?tab=playlists';

export function PlaylistMenu({ playlist: { id, name, episodes } }: { playlist: Playlist }) {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  const change = useChangePlaylist();
  const deletion = useDeletePlaylist(id);

  async function askToDelete() {
    const question = { title: t('playlists.deleteTitle', { name }), message: t('playlists.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    deletion.mutate(undefined, { onSuccess: () => goBack(PLAYLISTS_HREF) });
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          { label: t('common.rename'), icon: Pencil, onPress: () => setRenaming(true) },
          {
            label: t('playlists.downloadAll'),
            detail: formatBytes(sum(episodes.map(({ audioBytes }) => audioBytes))),
            icon: CircleArrowDown,
            disabled: episodes.length === 0,
            onPress: () => void startDownloads(...episodes),
          },
          { label: t('playlists.delete'), icon: Trash, destructive: true, onPress: () => void askToDelete() },
        ]}
      />
      <NameSheet
        title={t('playlists.rename')}
        label={t('playlists.name')}
        name={name}
        longest={LIMITS.playlistName}
        open={renaming}
        onSave={(wanted) => change.mutateAsync(() => playlistsApi.rename(id, wanted))}
        onClose={() => setRenaming(false)}
      />
    </>
  );
}
