import { formatClock } from '@mynah/core/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@/services/api/api-error';
import { http } from '@/services/api/client';
import { queryClient } from '@/services/query-client';
import { createAccountStore } from '@/stores/account-store';
import { endSession, useSession } from '@/stores/session';
import { useToast } from '@/stores/toast';
import { errorMessage } from '@/utils/errors';
import { formatAgo, formatBytes, formatDuration } from '@/utils/format';
import { answer, refusal } from '../support/api';
import { aUser } from '../support/samples';

const become = (user, token = 'token') => useSession.setState({ user, token });

afterEach(endSession);

describe('the API client', () => {
  test('sends the token and the query values that are given', async () => {
    become(aUser());
    answer('GET /search', (call) => call);
    const reply = await http.get('/search', { query: { q: 'दिल & more', page: 2, language: undefined } });
    expect(reply).toEqual({ token: 'token', query: { q: 'दिल & more', page: '2' } });
  });

  test('gives up at its time limit', async () => {
    globalThis.fetch = (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
    await expect(http.get('/me', { timeLimitMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  });

  test('does not take a Wi-Fi login page for a reply', async () => {
    const headers = new Map([['content-type', 'text/html']]);
    globalThis.fetch = async () => ({ ok: true, status: 200, headers, text: async () => '<html>' });
    await expect(http.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('keeps a new token when the refusal of the old one arrives late', async () => {
    const user = aUser();
    become(user, 'old');
    answer('GET /me', refusal(401, 'unauthorized'));
    const call = http.get('/me');
    become(user, 'new');
    await expect(call).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState().token).toBe('new');
  });
});

describe('an account store', () => {
  test('keeps each account’s state apart, and through a refused token and a sign-out', async () => {
    const [asha, ravi] = [aUser(), aUser()];
    become(asha);
    const notes = createAccountStore({ text: '' }, { name: 'notes', version: 1 });
    await notes.loaded();
    notes.setState({ text: 'Asha’s' });
    become(asha, null);
    expect(notes.getState().text).toBe('Asha’s');

    endSession();
    become(asha);
    become(ravi);
    expect(notes.getState().text).toBe('');
    await notes.loaded();
    expect(notes.getState().text).toBe('');

    become(asha);
    await notes.loaded();
    expect(notes.getState().text).toBe('Asha’s');
  });

  test('migrates what an earlier version stored, and says when it cannot write', async () => {
    await AsyncStorage.setItem('mynah.pace.guest', JSON.stringify({ version: 1, state: { percent: 150 } }));
    const migrate = ({ percent }) => ({ rate: percent / 100 });
    const pace = createAccountStore({ rate: 1 }, { name: 'pace', version: 2, migrate });
    await pace.loaded();
    expect(pace.getState().rate).toBe(1.5);

    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
    await pace.setState({ rate: 2 });
    expect(useToast.getState().shown.message).toMatch(/Couldn’t save on this device/);
  });
});

test('a reply that was asked for before a change does not undo it, or count as fresh', async () => {
  const queryKey = ['shows'];
  let replyLate;
  queryClient.setQueryData(queryKey, ['Kept', 'Deleted']);
  const queryFn = () => new Promise((resolve) => (replyLate = resolve));
  const reload = queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });

  queryClient.setQueryData(queryKey, ['Kept']);
  const invalidation = queryClient.invalidateQueries({ refetchType: 'none' });
  replyLate(['Kept', 'Deleted']);
  await Promise.all([reload, invalidation]);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: ['Kept'], isInvalidated: true });
});

test('an error is told by its code, else in the server’s words, and never in a programmer’s', () => {
  expect(errorMessage(new ApiError(401, 'code_expired', 'Expired.'))).toMatch(/Ask for a new one/);
  expect(errorMessage(new ApiError(400, 'from_a_later_server', 'That is taken.'))).toBe('That is taken.');
  for (const error of [new TypeError('x is undefined'), { code: 'constructor' }, null]) {
    expect(errorMessage(error)).toBe('Something went wrong. Try again.');
  }
});

test('times and sizes read as people say them', () => {
  expect([-5, 59_999, 252_000, 3_852_000].map((ms) => formatClock(ms))).toEqual(['0:00', '0:59', '4:12', '1:04:12']);
  expect(formatClock(30_250, { tenths: true })).toBe('0:30.2');
  expect([45_000, 59_600, 3_590_000, 3_900_000].map(formatDuration)).toEqual(['45 s', '1 min', '1 h', '1 h 5 min']);
  expect([10, 1_600_000, 500 * 1024 ** 2, 1024 ** 3].map(formatBytes)).toEqual(['1 KB', '1.5 MB', '500 MB', '1 GB']);
  expect([-9000, 300_000].map((age) => formatAgo(Date.now() - age))).toEqual(['just now', '5 minutes ago']);
  expect(formatAgo(new Date(2025, 2, 14))).toBe('Mar 14, 2025');
});
