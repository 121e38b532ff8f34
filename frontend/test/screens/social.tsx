import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { initialsOf } from '@/utils/people';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { renderApp, setOnline, signIn } from '../support/render';
import { aPage, aPlayableEpisode, aShow } from '../support/samples';

const MEERA = { id: randomUUID(), displayName: 'मीरा जोशी' };
const NOW = new Date().toISOString();
beforeEach(() => jest.setSystemTime(new Date(NOW)));

const aComment = (changes) => ({
  ...MEERA,
  id: randomUUID(),
  userId: MEERA.id,
  text: 'Lovely',
  createdAt: NOW,
  ...changes,
});

async function openEpisode(comments, changes = {}) {
  const episode = aPlayableEpisode({ loveCount: 4, ...changes });
  const path = `/episodes/${episode.id}`;
  answer(`GET ${path}/published`, episode);
  answer(`GET ${path}/comments`, () => aPage(comments));
  await renderApp(`/episode/${episode.id}`);
  await screen.findByText(comments[0]?.text ?? 'No comments yet');
  return path;
}

function serveThread(creator) {
  const id = randomUUID();
  const messages = [{ id: randomUUID(), senderId: MEERA.id, text: 'Who plays the keeper?', sentAt: NOW }];
  const thread = { id, creatorId: creator.id, showTitle: 'Night Tales', other: MEERA, blocked: false, unreadCount: 1 };
  const current = () => ({ ...thread, lastMessage: messages[0] });
  answer('GET /threads', () => aPage([current()]));
  answer('GET /threads/unread', current);
  answer(`GET /threads/${id}`, current);
  answer(`GET /threads/${id}/messages`, () => aPage(messages));
  const read = answer(`POST /threads/${id}/read`, () => Object.assign(thread, { unreadCount: 0 }));
  return { thread, messages, read };
}

test.each([
  ['asha devi rao', 'AR'],
  ['मीरा जोशी', 'मी'],
  ['प्रिया', 'प्रि'],
  ['ಶ್ರುತಿ ಹೆಗಡೆ', 'ಶ್ರು'],
  ['கோபி', 'கோ'],
  ['🎧 Élodie', 'É'],
  ['🎧', ''],
])('the initials of %s are "%s"', (name, initials) => expect(initialsOf(name)).toBe(initials));

test('offline, a love and a first comment show at once, and follow the new name when connected', async () => {
  const user = signIn({ displayName: '' });
  const comments = [];
  const path = await openEpisode(comments);
  const calls = [];
  answer(`POST ${path}/love`, () => calls.push('love') && { loved: true, loveCount: 5 });
  answer('PATCH /me', ({ body }) => calls.push(body.displayName) && Object.assign(user, body));
  answer(`POST ${path}/comments`, ({ body }) => {
    calls.push(body.text);
    comments.push(aComment({ ...body, userId: user.id, displayName: user.displayName }));
    return comments[0];
  });

  await setOnline(false);
  await press(/4 loves/, 'switch');
  await fill('Add a comment', 'That ending!');
  await press('Post comment');
  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('');
  await fill('Display name', 'Tobi');
  await press('Save');
  await screen.findByText('Will send when you’re back online');
  expect(screen.getByRole('switch', { name: /5 loves/ })).toBeChecked();
  expect(calls).toEqual([]);

  await setOnline(true);
  await screen.findByText(/just now/i);
  expect(calls).toEqual(['love', 'Tobi', 'That ending!']);
  expect(screen.getAllByText('That ending!')).toHaveLength(1);
});

test('a comment that is too long cannot be posted, and one that is refused is kept', async () => {
  signIn({ displayName: 'Tobi' });
  answer(`POST ${await openEpisode([])}/comments`, refusal(403, 'comments_closed'));
  await fill('Add a comment', '🎧'.repeat(502));
  expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();

  await fill('Add a comment', 'Hello again');
  await press('Post comment');
  await screen.findByText('Not sent. You can’t comment on this show.');
  expect(screen.getByText('Hello again')).toBeOnTheScreen();
});

test('a listener can report another’s comment, but not delete it', async () => {
  signIn();
  const comment = aComment();
  const reports = answer('POST /reports');
  await openEpisode([comment]);
  await press('More for मीरा जोशी’s comment');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  await press('Report comment');
  await press('Spam or a scam', 'radio');
  await press('Send report');
  await screen.findByText(/Your report was sent/);
  expect(reports.mock.calls[0][0].body).toEqual({ kind: 'comment', subjectId: comment.id, reason: 'spam' });
});

test('a creator deletes a comment on their episode', async () => {
  signIn();
  const comments = [aComment()];
  answer(`DELETE /comments/${comments[0].id}`, () => void comments.pop());
  await openEpisode(comments, { role: 'owner' });
  await press('More for मीरा जोशी’s comment');
  await press('Delete');
  await press('Delete comment');
  await screen.findByText('No comments yet');
  await waitFor(() => expect(comments).toEqual([]));
});

test('an unread thread is read by opening it, and a failed reply is sent again as the same message', async () => {
  const creator = signIn({ displayName: 'Asha' });
  const { thread, messages, read } = serveThread(creator);
  const failing = answer(`POST /threads/${thread.id}/messages`, refusal(503, 'unavailable'));
  await renderApp('/messages');
  await waitFor(() => expect(screen.getAllByLabelText('1 unread message')).toHaveLength(2));
  await press(/मीरा जोशी/, 'link');
  await waitFor(() => expect(read).toHaveBeenCalledWith(expect.objectContaining({ body: { upToId: messages[0].id } })));

  await fill('Write a message', 'My uncle!');
  await press('Send message');
  await screen.findByText(/^Not sent/);
  answer(
    `POST /threads/${thread.id}/messages`,
    ({ body }) => messages.unshift({ ...body, senderId: creator.id, sentAt: NOW }) && messages[0],
  );
  await press('Try again');
  await screen.findByText('Sent');
  expect(messages[0]).toMatchObject(failing.mock.calls[0][0].body);
  expect(screen.getAllByText('My uncle!')).toHaveLength(1);
});

test('a thread that fails to load keeps its error until it is tried again', async () => {
  const { thread } = serveThread(signIn());
  const asked = answer(`GET /threads/${thread.id}`, refusal(500, 'internal'));
  await renderApp(`/thread/${thread.id}`);
  await screen.findByText('That didn’t load');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(asked).toHaveBeenCalledTimes(1);
});

test('Message creator opens a thread, in which the other person can be blocked', async () => {
  const { thread } = serveThread(signIn());
  const show = aShow();
  answer(`GET /shows/${show.id}`, show);
  answer('POST /threads', thread);
  answer(`PUT /blocks/${MEERA.id}`, () => void (thread.blocked = true));
  await renderApp(`/show/${show.id}`);
  await press('Message creator');
  await press('More for मीरा जोशी');
  await press('Block मीरा जोशी');
  await press('Block');
  await screen.findByText('You blocked मीरा जोशी.');
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('Settings lists blocked people, and unblocks them', async () => {
  signIn();
  const blocked = [MEERA];
  answer('GET /blocks', () => aPage(blocked));
  answer(`DELETE /blocks/${MEERA.id}`, () => void blocked.pop());
  await renderApp('/settings');
  await press('Blocked people', 'link');
  await press('Unblock मीरा जोशी');
  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('deleting the account erases its data on the device, and only once the server has agreed', async () => {
  const { id, email } = signIn();
  const keys = [`mynah.some-later-store.${id}`, `mynah.some-later-store.${MEERA.id}`];
  const stored = () => Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  for (const key of keys) await AsyncStorage.setItem(key, '{}');
  await renderApp('/settings');
  await press('Delete account');
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await fill('Your email, to confirm', email.toUpperCase());
  await press('Delete my account');
  await screen.findByText(/Can’t reach Mynah/);
  expect(await stored()).toEqual(['{}', '{}']);

  answer('DELETE /me');
  await press('Delete my account');
  await screen.findByText('Your account is deleted');
  expect(await stored()).toEqual([null, '{}']);
});

test('a theme that is chosen while the server is out of reach gets to the account later', async () => {
  const user = signIn();
  await renderApp('/settings');
  await setOnline(false);
  await press('Light', 'radio');
  answer('PATCH /me', ({ body }) => Object.assign(user, body));
  await setOnline(true);
  await waitFor(() => expect(user.theme).toBe('light'));
});
