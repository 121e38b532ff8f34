import { focusManager, onlineManager } from '@tanstack/react-query';
import { useOutbox, type Action } from '@/stores/outbox';
import { isRefused, useSession } from '@/stores/session';
import { toastError } from '@/stores/toast';
import { hasStatus, isTemporary } from '../api/api-error';
import { DELIVERIES, type Delivery } from './kinds';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60_000;
/** An action that the server itself keeps failing on must not hold up the rest for ever. */
const MOST_SERVER_FAULTS = 8;

const serverFaults = new Map<string, number>();

function mayPass(id: string, error: unknown) {
  if (hasStatus(error, 500)) serverFaults.set(id, (serverFaults.get(id) ?? 0) + 1);
  return (isTemporary(error) || hasStatus(error, 401)) && serverFaults.get(id) !== MOST_SERVER_FAULTS;
}

/** Resolves to whether the action is settled, by arriving or by being refused for good. */
async function deliver({ id, kind, payload }: Action) {
  const { send, onRefused } = DELIVERIES[kind] as Delivery<unknown>;
  try {
    await send(payload);
  } catch (error) {
    if (mayPass(id, error)) return false;
    if (onRefused) onRefused(payload, error);
    else toastError(error);
  }
  return true;
}

/** Sends the outbox in order whenever the server can be called, until the returned function is called. */
export function keepSending() {
  let busy = false;
  let stopped = false;
  let waitMs = FIRST_WAIT_MS;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function sendNext() {
    clearTimeout(pause);
    const [next] = useOutbox.getState().actions;
    if (!next || busy || stopped || !onlineManager.isOnline() || isRefused(useSession.getState())) return;
    busy = true;
    const settled = await deliver(next);
    // No await may come between this and the action's removal, or it could be sent again.
    busy = false;
    if (settled) {
      waitMs = FIRST_WAIT_MS;
      useOutbox.setState(({ actions }) => ({ actions: actions.filter(({ id }) => id !== next.id) }));
    } else if (!stopped) {
      pause = setTimeout(sendNow, waitMs);
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
    }
  }

  const sendNow = () => void sendNext();
  const subscriptions = [useOutbox, useSession, onlineManager, focusManager].map((cause) => cause.subscribe(sendNow));
  sendNow();

  return () => {
    stopped = true;
    clearTimeout(pause);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
