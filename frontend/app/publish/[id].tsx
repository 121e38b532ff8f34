import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { PublishScreen } from '@/components/publish/PublishScreen';

export default function PublishRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <PublishScreen key={id} id={id} />
    </RequireAccount>
  );
}
