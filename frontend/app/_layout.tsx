import { Stack } from 'expo-router';
import { Shell } from '@/components/shell/Shell';
import { useSessionUpkeep } from '@/hooks/useAccount';
import { useCoverUpkeep } from '@/hooks/useCoverUpkeep';
import { useDraftUpkeep } from '@/hooks/useDraftUpkeep';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  useSessionUpkeep();
  useDraftUpkeep();
  useCoverUpkeep();
  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false }} />
    </Shell>
  );
}
