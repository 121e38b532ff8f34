import type { Session } from '@mynah/core/api/accounts';
import { router } from 'expo-router';
import { usePreferences } from '@/stores/preferences';
import { endSession, isRefused, useSession } from '@/stores/session';
import { goBack } from '@/utils/navigation';
import { accountsApi } from './api/accounts';
import { agreeOnLanguage } from './language';

let waiting: (() => void) | undefined;

export const openSignIn = () => router.navigate('/sign-in');

export const leaveSignIn = () => goBack('/');

/** Runs an action now or, for someone who is not signed in, as soon as they are. */
export function withAccount(action: () => void) {
  if (useSession.getState().token) return action();
  waiting = action;
  openSignIn();
}

/** Starts the session, leaves the Sign in screen, and completes the action that asked for it. */
export function completeSignIn(session: Session) {
  const action = waiting;
  waiting = undefined;
  useSession.setState(session);
  // The account's theme is for a device on which none has been chosen.
  usePreferences.setState(({ theme }) => ({ theme: theme === 'system' ? session.user.theme : theme }));
  // Signing in must not fail for the sake of a language, which Settings can still change.
  agreeOnLanguage(session.user).catch(() => {});
  leaveSignIn();
  action?.();
}

/** Leaving Sign in drops the waiting action. After a refused token it also signs out; local work stays stored. */
export function abandonSignIn() {
  waiting = undefined;
  if (isRefused(useSession.getState())) endSession();
}

export function signOut() {
  // Signing out works offline too: a token that the server never hears of again expires by itself.
  accountsApi.signOut().catch(() => {});
  endSession();
}
