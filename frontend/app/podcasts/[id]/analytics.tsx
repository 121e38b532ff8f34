import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { AnalyticsScreen } from '@/components/analytics/AnalyticsScreen';

export default function AnalyticsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount>
      <AnalyticsScreen key={id} id={id} />
    </RequireAccount>
  );
}
