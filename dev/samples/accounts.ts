import type { Context } from '@mynah/backend/context';
import { changeUser, userWithEmail } from '@mynah/backend/services/accounts/users';

export const SAMPLE_CREATOR = 'asha@example.com';

export async function loadAccounts(ctx: Context): Promise<void> {
  await changeUser(ctx, await userWithEmail(ctx, SAMPLE_CREATOR), { displayName: 'Asha Rao' });
}
