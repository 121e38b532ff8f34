import type { User } from '@mynah/core/api/accounts';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { vault } from '@/services/vault';
import { followOtherTabs, jsonStorage } from './storage';

interface SessionState {
  token: string | null;
  /** Outlives a refused token, so that the user's screens and work stay in place behind Sign in. */
  user: User | null;
}

const SIGNED_OUT: SessionState = { token: null, user: null };

export const useSession = create<SessionState>()(
  persist(() => SIGNED_OUT, { name: 'mynah.session', version: 1, storage: jsonStorage(vault), skipHydration: true }),
);
followOtherTabs(useSession.persist);

export const useUser = () => useSession((session) => session.user);

export const isRefused = ({ token, user }: SessionState) => user !== null && token === null;

export const endSession = () => void useSession.setState(SIGNED_OUT);

/** Call with the token that a 401 answered. A late answer to an earlier token changes nothing. */
export function refuseToken(token: string) {
  if (useSession.getState().token === token) useSession.setState({ token: null });
}

export const onAccountChange = (listener: () => void) =>
  useSession.subscribe((now, before) => {
    if (now.user?.id !== before.user?.id) listener();
  });
