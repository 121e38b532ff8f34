import type { User } from '@mynah/core/api/accounts';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountsApi } from '@/services/api/accounts';
import { openSignIn } from '@/services/sign-in';
import { isRefused, useSession } from '@/stores/session';
import { useSignInDue } from './useSignInDue';

export const accountKeys = { me: ['account', 'me'] as const, providers: ['account', 'providers'] as const };

/** Screens read the user from the session, so that is where a newer copy goes. */
export function storeUser(user: User) {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
  return user;
}

/** Keeps the user's details fresh, opens Sign in when the token is refused, and reloads every screen after it. */
export function useSessionUpkeep() {
  const client = useQueryClient();
  const token = useSession((session) => session.token);
  const refused = useSession(isRefused);
  const signInDue = useSignInDue();

  useQuery({
    queryKey: accountKeys.me,
    queryFn: () => accountsApi.me().then(storeUser),
    enabled: token !== null,
    notifyOnChangeProps: [],
    meta: { persist: false },
  });

  useEffect(() => {
    if (signInDue) openSignIn();
  }, [signInDue]);

  useEffect(() => {
    if (!refused) void client.invalidateQueries(undefined, { cancelRefetch: false });
  }, [client, refused, token]);
}
