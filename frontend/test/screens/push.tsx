import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { push } from '@/services/push/push';
import { push as browserPush } from '@/services/push/push.web';
import { signOut } from '@/services/sign-in';
import { press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { renderApp, setOnline, signIn } from '../support/render';
import { aPage, aPlayableEpisode, aShow } from '../support/samples';

const { phone } = Notifications;
const platform = process.env.EXPO_OS;
const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const show = aShow();

const tapFor = ({ id }) => ({ notification: { request: { content: { data: { episodeId: id } } } } });
const comeBack = () => act(async () => [false, true].forEach((focused) => focusManager.setFocused(focused)));
const sent = (call) => call.mock.calls.map(([{ body }]) => body);

let register;
let forget;

beforeEach(() => {
  const permission = { granted: false, canAskAgain: true };
  Object.assign(phone, { permission, choice: GRANTED, token: 'abc', lastTap: null, channels: new Set() });

  let subscription = null;
  answer(`GET /shows/${show.id}`, () => ({ ...show, subscription }));
  answer(`GET /shows/${show.id}/episodes`, aPage([]));
  answer(`PUT /shows/${show.id}/subscription`, () => (subscription = { notify: true }));
  answer(`DELETE /shows/${show.id}/subscription`, () => (subscription = null));
  answer('GET /devices/platforms', ['ios', 'android']);
  register = answer('POST /devices');
  forget = answer('DELETE /devices');
  signIn();
});

test('the first subscription asks for permission and registers the phone', async () => {
  await renderApp(`/show/${show.id}`, { push });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Subscribe');
  await waitFor(() => expect(sent(register)).toEqual([{ token: 'abc', platform }]));
  expect([...phone.channels]).toEqual(platform === 'android' ? ['new-episodes'] : []);

  phone.token = 'renewed';
  await comeBack();
  await waitFor(() => expect(sent(register).at(-1).token).toBe('renewed'));
});

test('with permission denied, subscribing works and does not ask again', async () => {
  phone.choice = DENIED;
  await renderApp(`/show/${show.id}`, { push });
  for (const button of ['Subscribe', 'Subscribed', 'Subscribe']) await press(button);
  expect(await screen.findByRole('button', { name: 'Subscribed' })).toBeVisible();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(register).not.toHaveBeenCalled();
});

test('a tap opens its episode, from a cold start and while running', async () => {
  const [first, second] = ['First notes', 'Second notes'].map((showNotes) => aPlayableEpisode({ showNotes }));
  for (const episode of [first, second]) answer(`GET /episodes/${episode.id}/published`, episode);
  phone.lastTap = tapFor(first);
  await renderApp('/', { push });
  expect(await screen.findByText('First notes')).toBeVisible();
  expect(phone.lastTap).toBeNull();

  await act(async () => phone.tap(tapFor(second)));
  expect(await screen.findByText('Second notes')).toBeVisible();
});

test('a phone that signs out offline is forgotten once it connects', async () => {
  phone.permission = GRANTED;
  await renderApp('/settings', { push });
  await waitFor(() => expect(register).toHaveBeenCalled());
  answer('DELETE /devices', () => Promise.reject());
  await setOnline(false);
  await act(async () => signOut());

  forget = answer('DELETE /devices');
  await setOnline(true);
  await waitFor(() => expect(sent(forget)).toEqual([{ token: 'abc' }]));
});

describe('Settings', () => {
  test('switches notifications, and offers a retry when that fails', async () => {
    answer('POST /devices', refusal(503, 'unavailable'));
    await renderApp('/settings', { push });
    await press('New episodes', 'switch');
    await screen.findByText('This setting may not have reached Mynah.');
    register = answer('POST /devices');
    await press('Try again');
    await waitFor(() => expect(register).toHaveBeenCalled());

    await press('New episodes', 'switch');
    await waitFor(() => expect(sent(forget)).toEqual([{ token: 'abc' }]));
    expect(screen.getByRole('switch', { name: 'New episodes' })).not.toBeChecked();
  });

  test("leads to the phone's settings while permission is denied, and notices the change", async () => {
    phone.permission = DENIED;
    await renderApp('/settings', { push });
    await press(/Notifications are blocked/, 'link');
    expect(Linking.openSettings).toHaveBeenCalled();
    phone.permission = GRANTED;
    await comeBack();
    expect(await screen.findByRole('switch', { name: 'New episodes' })).toBeChecked();
  });

  test('says when the server has no sender', async () => {
    answer('GET /devices/platforms', []);
    await renderApp('/settings', { push });
    expect(await screen.findByText(/isn’t set up to send notifications/)).toBeVisible();
  });

  test('tells a browser where notifications arrive', async () => {
    await renderApp('/settings', { push: browserPush });
    expect(await screen.findByText(/app for iPhone and Android/)).toBeVisible();
  });
});
