import type { PlayableEpisode } from '@mynah/core/api/catalog';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { choosePlaylistFor } from '@/stores/playlist-choice';

export function AddToPlaylistIcon({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const label = t('playlists.addEpisode', { title: episode.title });
  return <IconButton icon={ListPlus} label={label} onPress={() => choosePlaylistFor(episode)} />;
}
