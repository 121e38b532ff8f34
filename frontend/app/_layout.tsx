import { Stack } from 'expo-router';
import { Overlays } from '@/components/ui/Overlays';

export default function RootLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <Overlays />
    </>
  );
}
