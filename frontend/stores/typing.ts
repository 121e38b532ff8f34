import { create } from 'zustand';
import { useSession } from './session';

/** Half-written comments and messages, by episode or thread. They outlast the screen, and a guest's signing in. */
export const useTyping = create<Record<string, string | undefined>>(() => ({}));

useSession.subscribe((now, before) => {
  if (before.user && now.user?.id !== before.user.id) useTyping.setState({}, true);
});
