import { Stack } from 'expo-router';
import { Shell } from '@/components/shell/Shell';
import { useSessionUpkeep } from '@/hooks/useAccount';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  useSessionUpkeep();
  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false }} />
    </Shell>
  );
}
