import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { PodcastScreen } from '@/components/podcast/PodcastScreen';

export default function PodcastRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <PodcastScreen key={id} id={id} />
    </RequireAccount>
  );
}
