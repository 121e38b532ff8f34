import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { RequireAbility } from '@/components/podcast/RequireAbility';
import { TeamScreen } from '@/components/team/TeamScreen';

export default function TeamRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <RequireAbility podcastId={id} to="manage">
        <TeamScreen key={id} id={id} />
      </RequireAbility>
    </RequireAccount>
  );
}
