import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { DownloadIcon } from '@/components/downloads/DownloadButton';
import { NothingYet } from '@/components/library/NothingYet';
import { AddToPlaylistIcon } from '@/components/playlists/AddToPlaylistIcon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePlayer } from '@/stores/player';
import { FullPlayer } from './FullPlayer';

function Actions({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  return (
    <>
      <AddToPlaylistIcon episode={episode} />
      <DownloadIcon episode={episode} />
      <IconButton
        icon={Info}
        label={t('player.goToEpisode')}
        onPress={() => router.replace(`/episode/${episode.id}`)}
      />
    </>
  );
}

export function NowPlayingScreen() {
  const { t } = useTranslation();
  const episode = usePlayer((player) => player.episode);
  return (
    <Screen
      title={t('player.nowPlaying')}
      back="/"
      exit="down"
      scroll={false}
      actions={episode && <Actions episode={episode} />}
    >
      {episode ? (
        <FullPlayer episode={episode} />
      ) : (
        <NothingYet icon={Headphones} title={t('player.nothing')} message={t('player.nothingMessage')} />
      )}
    </Screen>
  );
}
