import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { TeamScreen } from '@/components/team/TeamScreen';

export default function TeamRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <TeamScreen key={id} id={id} />
    </RequireAccount>
  );
}
