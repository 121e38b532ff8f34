import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { StudioScreen } from '@/components/studio/on-demand';

export default function StudioRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <StudioScreen key={id} episodeId={id} />
    </RequireAccount>
  );
}
