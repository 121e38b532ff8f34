import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { PlaylistScreen } from '@/components/playlists/PlaylistScreen';

export default function PlaylistRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <PlaylistScreen id={id} />
    </RequireAccount>
  );
}
