import { randomUUID } from 'expo-crypto';
import type { Kind, PayloadOf } from '@/services/outbox/kinds';
import { createAccountStore } from './account-store';

export interface Action<K extends Kind = Kind> {
  id: string;
  kind: K;
  subject: string;
  payload: PayloadOf<K>;
}

/** What the user has done and the server has yet to hear of, oldest first. */
export const useOutbox = createAccountStore<{ actions: Action[] }>({ actions: [] }, { name: 'outbox', version: 1 });

/** Sends an action as soon as it can be sent. It replaces a waiting one of the same kind and subject. */
export async function queueAction<K extends Kind>(kind: K, subject: string, payload: PayloadOf<K>) {
  await useOutbox.loaded();
  const others = useOutbox.getState().actions.filter((other) => other.kind !== kind || other.subject !== subject);
  useOutbox.setState({ actions: [...others, { id: randomUUID(), kind, subject, payload }] });
}
