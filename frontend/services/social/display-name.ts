import { queueAction } from '@/stores/outbox';
import { useSession } from '@/stores/session';
import { useSocialPrompts } from '@/stores/social-prompts';
import { withAccount } from '../sign-in';

/** Runs an action that shows the user to others, once they are signed in and have a display name. */
export const withDisplayName = (action: () => void) =>
  withAccount(() => {
    if (useSession.getState().user?.displayName) action();
    else useSocialPrompts.setState({ afterNaming: action });
  });

/** It goes through the outbox, so that a first comment can be written offline and still arrives after the name. */
export async function saveDisplayName(displayName: string) {
  useSession.setState(({ user }) => ({ user: user && { ...user, displayName } }));
  await queueAction('displayName', 'own', { displayName });
}
