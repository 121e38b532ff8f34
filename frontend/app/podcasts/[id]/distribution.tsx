import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { DistributionScreen } from '@/components/distribution/DistributionScreen';

export default function DistributionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <DistributionScreen key={id} id={id} />
    </RequireAccount>
  );
}
