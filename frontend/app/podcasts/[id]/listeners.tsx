import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { ListenersScreen } from '@/components/listeners/ListenersScreen';

export default function ListenersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <ListenersScreen key={id} id={id} />
    </RequireAccount>
  );
}
