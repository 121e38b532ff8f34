import { RequireAccount } from '@/components/account/RequireAccount';
import { InvitationsScreen } from '@/components/team/InvitationsScreen';

export default function InvitationsRoute() {
  return (
    <RequireAccount>
      <InvitationsScreen />
    </RequireAccount>
  );
}
