import { RequireAccount } from '@/components/account/RequireAccount';
import { NewPodcastScreen } from '@/components/podcast/NewPodcastScreen';

export default function NewPodcastRoute() {
  return (
    <RequireAccount>
      <NewPodcastScreen />
    </RequireAccount>
  );
}
