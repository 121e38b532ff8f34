import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { AnalyticsScreen } from '@/components/analytics/AnalyticsScreen';
import { RequireAbility } from '@/components/podcast/RequireAbility';

export default function AnalyticsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <RequireAbility podcastId={id} to="analyse">
        <AnalyticsScreen key={id} id={id} />
      </RequireAbility>
    </RequireAccount>
  );
}
