import { ExpoRoot } from 'expo-router';
import { InsecureScreen } from '@/components/shell/InsecureScreen';
import { Providers } from '@/components/shell/Providers';
import { useStartUp } from '@/hooks/useStartUp';
import type { Services } from '@/services/context';

const routes = require.context('./app');

/** The whole app. Its entry point chooses the services that it runs on. */
export function Root({ services }: { services: Services }) {
  if (!useStartUp()) return null;
  return (
    <Providers services={services}>
      {globalThis.isSecureContext === false ? <InsecureScreen /> : <ExpoRoot context={routes} />}
    </Providers>
  );
}
