import { Stack } from 'expo-router';
import { Shell } from '@/components/shell/Shell';
import { useSessionUpkeep } from '@/hooks/useAccount';
import { usePurchaseUpkeep } from '@/hooks/useBilling';
import { useCoverUpkeep } from '@/hooks/useCoverUpkeep';
import { useDraftUpkeep } from '@/hooks/useDraftUpkeep';
import { useListeningUpkeep } from '@/hooks/useListeningUpkeep';
import { usePushUpkeep } from '@/hooks/usePush';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const RISING = { animation: 'slide_from_bottom', gestureDirection: 'vertical' } as const;

export default function RootLayout() {
  useSessionUpkeep();
  useDraftUpkeep();
  useCoverUpkeep();
  usePushUpkeep();
  usePurchaseUpkeep();
  useListeningUpkeep();
  return (
    <Shell>
      <Stack screenOptions={({ route }) => ({ headerShown: false, ...(route.name === 'now-playing' && RISING) })} />
    </Shell>
  );
}
