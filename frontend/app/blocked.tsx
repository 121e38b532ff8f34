import { RequireAccount } from '@/components/account/RequireAccount';
import { BlockedScreen } from '@/components/settings/BlockedScreen';

export default function BlockedRoute() {
  return (
    <RequireAccount>
      <BlockedScreen />
    </RequireAccount>
  );
}
