import { onlineManager } from '@tanstack/react-query';
import { keepSending } from '@/services/outbox/sending';
import { queryClient } from '@/services/query-client';
import { socialKeys } from '@/services/social/keys';
import { queueAction, useOutbox } from '@/stores/outbox';
import { endSession, useSession } from '@/stores/session';
import { answer, refusal } from '../support/api';
import { signIn } from '../support/session';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const queue = (id, secondsPlayed = 0) => queueAction('play', id, { id, episodeId: 'e', secondsPlayed });

/** Answers with each of the replies in turn, and then with success. Returns what was sent. */
function serve(...replies) {
  const sent = [];
  answer('POST /episodes/e/plays', ({ body }) => {
    sent.push(`${body.id}${body.secondsPlayed || ''}`);
    return replies.shift();
  });
  return sent;
}

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  stop = keepSending();
});
afterEach(() => stop());

test('actions wait on the device for their own account, and go in order, the latest for each subject', async () => {
  const sent = serve();
  const user = signIn();
  onlineManager.setOnline(false);
  for (const action of [['a', 1], ['b'], ['a', 2]]) await queue(...action);
  endSession();
  onlineManager.setOnline(true);
  await queue('guest');
  await pass(1000);
  expect(sent).toEqual(['guest']);

  signIn(user);
  await pass(1000);
  expect(sent).toEqual(['guest', 'b', 'a2']);
  expect(useOutbox.getState().actions).toEqual([]);
});

test('a passing fault is retried ever more slowly, and a refused token waits for a new one', async () => {
  const sent = serve(refusal(503, 'unavailable'), refusal(429, 'rate_limited'), refusal(401, 'unauthorized'));
  signIn();
  await queue('a');
  await queue('b');
  await pass(5900);
  expect(sent).toEqual(['a', 'a']);
  await pass(3_600_000);
  expect(sent).toEqual(['a', 'a', 'a']);

  useSession.setState({ token: 'second-token' });
  await pass(0);
  expect(sent.slice(3)).toEqual(['a', 'b']);
});

test('neither a refusal nor an action that the server always fails on holds up the rest', async () => {
  const sent = serve(refusal(404, 'not_found'), ...Array(8).fill(refusal(500, 'internal')));
  signIn();
  for (const id of 'abc') await queue(id);
  await pass(3_600_000);
  expect(sent.join('')).toBe('abbbbbbbbc');
});

test('a new action does not sit out the wait that an outage built up', async () => {
  const sent = serve(...Array(7).fill(refusal(503, 'unavailable')));
  signIn();
  await queue('a');
  await pass(130_000);
  await queue('b');
  await pass(0);
  expect(sent.slice(7)).toEqual(['a', 'b']);
});

test('a message outlasts a connection that the device wrongly believes in', async () => {
  const { id: authorId } = signIn();
  await queueAction('message', 'm', { kind: 'message', id: 'm', parentId: 't', authorId, text: 'Hello' });
  await pass(1000);
  const sent = answer('POST /threads/t/messages', { id: 'm' });
  await pass(60_000);
  expect(sent).toHaveBeenCalledTimes(1);
});

test('a new display name outdates the lists that show the old one', async () => {
  answer('PATCH /me', signIn());
  queryClient.setQueryData(socialKeys.comments('e'), []);
  await queueAction('displayName', 'own', { displayName: 'Tobi' });
  await pass(0);
  expect(queryClient.getQueryState(socialKeys.comments('e')).isInvalidated).toBe(true);
});
