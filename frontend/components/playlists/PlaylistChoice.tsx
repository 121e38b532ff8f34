import type { PlaylistSummary } from '@mynah/core/api/playlists';
import { LIMITS } from '@mynah/core/limits';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { NameForm } from '@/components/ui/NameSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useChangePlaylist, usePlaylists } from '@/hooks/usePlaylists';
import { playlistsApi } from '@/services/api/playlists';
import { closePlaylistChoice, usePlaylistChoice } from '@/stores/playlist-choice';
import { useSession } from '@/stores/session';
import { toast, toastError } from '@/stores/toast';
import { describeLength } from './describe';
import { PlaylistCover } from './PlaylistCover';

function Choice({ playlist, episodeId }: { playlist: PlaylistSummary; episodeId: string }) {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useChangePlaylist();
  const { id, name, hasEpisode } = playlist;

  async function toggle() {
    await mutateAsync(() => (hasEpisode ? playlistsApi.remove : playlistsApi.place)(id, episodeId));
    closePlaylistChoice();
    toast(t(hasEpisode ? 'playlists.removed' : 'playlists.added', { name }));
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={hasEpisode}
      disabled={isPending}
      leading={<PlaylistCover urls={playlist.coverUrls} size={44} />}
      title={name}
      subtitle={describeLength(playlist)}
      trailing={<Icon icon={hasEpisode ? CircleCheck : Circle} color={hasEpisode ? 'accent' : 'faint'} />}
      onPress={() => void toggle().catch(toastError)}
    />
  );
}

function NewPlaylistForm({ episodeId }: { episodeId: string }) {
  const { t } = useTranslation();
  const { mutateAsync } = useChangePlaylist();
  // A second try, after the episode failed to go in, must not make a second playlist.
  const madeId = useRef<string>(undefined);

  async function save(name: string) {
    const { id } = await mutateAsync(() =>
      madeId.current ? playlistsApi.rename(madeId.current, name) : playlistsApi.create(name),
    );
    madeId.current = id;
    await mutateAsync(() => playlistsApi.place(id, episodeId));
    toast(t('playlists.added', { name }));
  }

  return (
    <NameForm
      label={t('playlists.newName')}
      longest={LIMITS.playlistName}
      onSave={save}
      onClose={closePlaylistChoice}
    />
  );
}

function Choices({ playlists, episodeId }: { playlists: PlaylistSummary[]; episodeId: string }) {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(playlists.length === 0);
  if (naming) return <NewPlaylistForm episodeId={episodeId} />;
  return (
    <>
      <Button variant="secondary" icon={Plus} label={t('playlists.new')} onPress={() => setNaming(true)} />
      <View>
        {playlists.map((playlist) => (
          <Choice key={playlist.id} playlist={playlist} episodeId={episodeId} />
        ))}
      </View>
    </>
  );
}

function ChoicesFor({ episodeId }: { episodeId: string }) {
  const query = usePlaylists(episodeId);
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={2} picture={44} />}>
      {(playlists) => <Choices playlists={playlists} episodeId={episodeId} />}
    </QueryView>
  );
}

/** The "Add to playlist" sheet, which `choosePlaylistFor` opens. */
export function PlaylistChoice() {
  const { t } = useTranslation();
  const episodeId = usePlaylistChoice((choice) => choice.episodeId);
  const isSignedIn = useSession(({ token }) => token !== null);
  if (!episodeId || !isSignedIn) return null;
  return (
    <Sheet title={t('playlists.add')} open onClose={closePlaylistChoice}>
      <ChoicesFor episodeId={episodeId} />
    </Sheet>
  );
}
