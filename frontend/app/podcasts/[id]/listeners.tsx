import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { ListenersScreen } from '@/components/listeners/ListenersScreen';
import { RequireAbility } from '@/components/podcast/RequireAbility';

export default function ListenersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <RequireAbility podcastId={id} to="manage">
        <ListenersScreen key={id} id={id} />
      </RequireAbility>
    </RequireAccount>
  );
}
