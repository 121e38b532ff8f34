import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { axisTop, dayPoints, peakOf } from '@/components/analytics/points';
import { files } from '@/services/files';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { outdateReplies, renderApp, signIn } from '../support/render';
import { aPodcast } from '../support/samples';

const counts = (listens) => ({ listens, streams: listens + 1 });
const series = (length) => Array.from({ length }, (_, index) => counts(index));
const days = (length) =>
  series(length).map((day, index) => ({
    ...day,
    date: new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
  }));

const BREAKDOWNS = {
  hour: series(24),
  weekday: series(7),
  country: [{ name: 'IN', label: 'India', ...counts(435) }],
  device: [{ name: 'speaker', ...counts(435) }],
  os: [{ name: 'unknown', ...counts(435) }],
  platform: [{ name: 'Spotify', ...counts(435) }],
  topEpisodes: [{ id: 'first', title: 'The keeper', ...counts(435) }],
};

function serve(fields) {
  signIn();
  const podcast = aPodcast({ publishedCount: 1, ...fields });
  answer('GET /podcasts', [podcast]);
  answer(`GET /podcasts/${podcast.id}`, podcast);
  answer('GET /analytics/episodes', BREAKDOWNS.topEpisodes);
  const asked = answer('GET /analytics', {
    from: '2026-01-01',
    to: '2026-01-30',
    refreshedAt: new Date().toISOString(),
    totals: { listens: 435, streams: 465 },
    days: days(30),
    breakdowns: podcast.plan === 'pro' ? BREAKDOWNS : null,
  });
  return { podcast, path: `/podcasts/${podcast.id}`, lastQuery: () => asked.mock.lastCall[0].query };
}

test('check 10: charts answer a finger and a screen reader, and the CSV goes to the share sheet', async () => {
  const { path, lastQuery } = serve({ plan: 'pro' });
  const exported = answer('GET /analytics/export', { url: 'https://mynah.test/a.csv', fileName: 'Night Tales.csv' });
  const saveAs = jest.spyOn(files, 'saveAs').mockResolvedValue();
  await renderApp(`${path}/analytics`);
  const chart = await screen.findByRole('adjustable', { name: 'Day of the week' });
  expect(chart).toHaveAccessibilityValue({ text: 'Sunday: 6 listens, 7 streams' });
  await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
  await fireEventAsync(chart, 'touchStart', { nativeEvent: { locationX: 50 } });
  expect(screen.getByText('Tuesday')).toBeOnTheScreen();
  await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: 'Wednesday: 2 listens, 3 streams' });
  for (const name of ['India', 'Smart speaker', 'Unknown', 'Spotify']) expect(screen.getByText(name)).toBeOnTheScreen();

  await press('90 days', 'radio');
  await press(/^The keeper/);
  await waitFor(() => expect(lastQuery()).toMatchObject({ range: '90d', episode: 'first' }));
  await press('Export CSV');
  await waitFor(() => expect(saveAs).toHaveBeenCalledWith('https://mynah.test/a.csv', 'Night Tales.csv'));
  expect(exported.mock.lastCall[0].query).toEqual(lastQuery());

  await press('Dates', 'radio');
  await press('Show these days');
  await waitFor(() => expect(lastQuery()).toMatchObject({ from: '2026-01-01', to: '2026-01-30' }));
});

test('on Free, a longer range opens the Paywall and asks for nothing', async () => {
  const { path, lastQuery } = serve({ plan: 'free' });
  await renderApp(`${path}/analytics`);
  await screen.findByText('Get to know your listeners');
  await press('1 year', 'radio');
  await screen.findByText('The Free plan shows the last 30 days.');
  expect(lastQuery().range).toBe('30d');
});

test('a range that was chosen on Pro is not asked of a podcast on Free', async () => {
  const { podcast, path, lastQuery } = serve({ plan: 'pro', role: 'viewer' });
  const own = aPodcast({ title: 'Harbours' });
  answer('GET /podcasts', [podcast, own]);
  answer(`GET /podcasts/${own.id}`, own);
  await renderApp(`${path}/analytics`);
  await press('1 year', 'radio');
  await press('Podcast: Night Tales');
  await press('Harbours', 'radio');
  await waitFor(() => expect(lastQuery()).toMatchObject({ podcast: own.id, range: '30d' }));
});

test('a long range is drawn by weeks that lose no listen, under a round axis', () => {
  const points = dayPoints(days(365));
  expect(points).toHaveLength(53);
  expect(points.reduce((total, { listens }) => total + listens, 0)).toBe((364 * 365) / 2);
  expect([0, 1, 3, 5, 21, 100, 101, 48_000].map(axisTop)).toEqual([2, 2, 4, 6, 30, 100, 120, 50_000]);
});

test('with no listens yet, a chart opens on the day that has streams', () => {
  expect(peakOf([0, 2, 1].map((streams) => ({ listens: 0, streams })))).toBe(1);
});

test('an owner invites a viewer, and a refused address stays in the field', async () => {
  const { path } = serve({ plan: 'pro' });
  answer(`GET ${path}/team`, []);
  const invited = answer(`POST ${path}/team`, refusal(409, 'already_member'));
  await renderApp(`${path}/team`);
  await fill('Invite by email', 'meera@example.com');
  await press('Viewer', 'radio');
  await press('Send invitation');
  await screen.findByText('That person is already on this team.');
  expect(invited.mock.lastCall[0].body).toEqual({ email: 'meera@example.com', role: 'viewer' });
  expect(screen.getByDisplayValue('meera@example.com')).toBeOnTheScreen();
});

test('on Free, the Team screen offers Pro in place of the form', async () => {
  const { path } = serve({ plan: 'free' });
  answer(`GET ${path}/team`, []);
  await renderApp(`${path}/team`);
  await press('See Pro');
  await screen.findByText('Working with a team comes with Pro.');
  expect(screen.queryByLabelText('Invite by email')).toBeNull();
});

test('a viewer finds an invitation on returning to Create, and is offered analytics only', async () => {
  const { podcast, path } = serve({ plan: 'pro', role: 'viewer' });
  answer('GET /podcasts', []);
  answer('GET /team-invitations', []);
  await renderApp('/create');
  await screen.findByText('Start a podcast');
  await act(async () => router.navigate('/library'));
  await outdateReplies();
  answer('GET /team-invitations', [{ podcastId: podcast.id, title: podcast.title, host: 'Asha', role: 'viewer' }]);
  answer(`PUT ${path}/membership`, podcast);
  await act(async () => router.navigate('/create'));
  await press('Accept');
  await screen.findByRole('button', { name: 'Leave team' });
  expect(screen.queryByText(/New episode|RSS address|Details/)).toBeNull();
  await press('Analytics');
  await screen.findByLabelText('Listens: 435');
});
