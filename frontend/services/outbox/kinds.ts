import type { UserChange } from '@mynah/core/api/accounts';
import { storeUser } from '@/hooks/useAccount';
import { accountsApi } from '../api/accounts';
import { playsApi } from '../api/plays';
import { queryClient } from '../query-client';
import { SOCIAL_DELIVERIES } from '../social/deliveries';
import { sendTheme } from '../sounds/podcast-theme';

export interface Delivery<Payload> {
  /** It runs again when a reply is lost, so the payload carries an id of its own, or states a result and not a step. */
  send: (payload: Payload) => Promise<unknown>;
  /** Takes the place of the toast that reports a lasting refusal. */
  onRefused?: (payload: Payload, error: unknown) => void;
}

const changeAccount = (change: UserChange) => accountsApi.change(change).then(storeUser);

/** The name stands beside the user's comments and shows, wherever they are listed. */
const changeName = (change: UserChange) => changeAccount(change).then(() => void queryClient.invalidateQueries());

/** All that can wait in the outbox. Names and payloads are stored on devices, so later releases must still send them. */
export const DELIVERIES = {
  // The listener did not ask for a play to be counted, and can do nothing about one that is not.
  play: { send: playsApi.record, onRefused() {} },
  theme: { send: sendTheme },
  displayName: { send: changeName },
  preference: { send: changeAccount },
  ...SOCIAL_DELIVERIES,
} satisfies Record<string, Delivery<never>>;

export type Kind = keyof typeof DELIVERIES;

export type PayloadOf<K extends Kind> = Parameters<(typeof DELIVERIES)[K]['send']>[0];
