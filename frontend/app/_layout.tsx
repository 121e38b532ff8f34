import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { Shell } from '@/components/shell/Shell';
import { useSessionUpkeep } from '@/hooks/useAccount';
import { useCoverUpkeep } from '@/hooks/useCoverUpkeep';
import { useDraftUpkeep } from '@/hooks/useDraftUpkeep';
import { keepSending } from '@/services/outbox/sending';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  useSessionUpkeep();
  useDraftUpkeep();
  useCoverUpkeep();
  useEffect(() => keepSending(), []);
  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false }} />
    </Shell>
  );
}
