import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { PodcastEditorScreen } from '@/components/podcast/PodcastEditorScreen';

export default function PodcastEditorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <PodcastEditorScreen key={id} id={id} />
    </RequireAccount>
  );
}
