import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { PodcastEditorScreen } from '@/components/podcast/PodcastEditorScreen';
import { RequireAbility } from '@/components/podcast/RequireAbility';

export default function PodcastEditorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <RequireAbility podcastId={id} to="manage">
        <PodcastEditorScreen key={id} id={id} />
      </RequireAbility>
    </RequireAccount>
  );
}
