import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { DistributionScreen } from '@/components/distribution/DistributionScreen';
import { RequireAbility } from '@/components/podcast/RequireAbility';

export default function DistributionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <RequireAbility podcastId={id} to="manage">
        <DistributionScreen key={id} id={id} />
      </RequireAbility>
    </RequireAccount>
  );
}
