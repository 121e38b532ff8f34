import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { NothingYet } from '@/components/library/NothingYet';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { usePlaylist } from '@/hooks/usePlaylists';
import { isGone } from '@/services/api/api-error';
import { PlaylistEpisodes } from './PlaylistEpisodes';
import { PlaylistMenu, PLAYLISTS_HREF } from './PlaylistMenu';

const skeleton = (
  <Column>
    <SkeletonRows />
  </Column>
);

export function PlaylistScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = usePlaylist(id);
  const known = isGone(query.error) ? undefined : query.data;
  return (
    <Screen
      title={known?.name ?? t('playlists.playlist')}
      back={PLAYLISTS_HREF}
      actions={known && <PlaylistMenu playlist={known} />}
      scroll={false}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(playlist) =>
          playlist.episodes.length > 0 ? (
            <PlaylistEpisodes playlist={playlist} />
          ) : (
            <NothingYet icon={ListMusic} title={t('playlists.empty')} message={t('playlists.emptyMessage')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
