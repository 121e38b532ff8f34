import { act, screen, waitFor, within } from '@testing-library/react-native';
import { outdateCatalog } from '@/hooks/useCatalog';
import { queryClient } from '@/services/query-client';
import { completeSignIn } from '@/services/sign-in';
import { savePosition, useListening } from '@/stores/listening';
import { usePreferences } from '@/stores/preferences';
import { useSearchText } from '@/stores/search';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { renderApp, setOnline, signIn } from '../support/render';
import { aPage, aPlayableEpisode, aShow, aUser } from '../support/samples';

const show = aShow({ description: 'Stories for the dark.' });
const episode = aPlayableEpisode({ podcastId: show.id, showNotes: 'The map: https://example.org/map.' });
const EPISODE_LINK = 'The last lighthouse, from Night Tales';

const findLink = (name) => screen.findByRole('link', { name });
const finishSigningIn = () => act(async () => completeSignIn({ token: 'new-token', user: aUser() }));

beforeEach(() => {
  useSearchText.setState('');
  answer('GET /shows', aPage([show]));
  answer('GET /new-episodes', aPage([episode]));
  answer(`GET /shows/${show.id}`, show);
  answer(`GET /shows/${show.id}/episodes`, aPage([episode]));
  answer(`GET /episodes/${episode.id}/published`, episode);
});

test('a guest goes from Home to a show and an episode, and shares it', async () => {
  const { sharing } = await renderApp('/');
  await press('Fiction', 'link');
  await screen.findByText('Stories for the dark.');
  await press(EPISODE_LINK, 'link');
  await findLink('https://example.org/map');
  await press('Share The last lighthouse');
  expect(sharing.shareLink).toHaveBeenCalledWith(expect.stringMatching(`^https?://.+/episode/${episode.id}$`));
});

test('Continue listening drops an episode that is gone, and keeps one that cannot be reached', async () => {
  const [gone, unreached] = ['Gone', 'Unreached'].map((title) => aPlayableEpisode({ title }));
  let reply;
  const asked = answer(`GET /episodes/${gone.id}/published`, () => new Promise((resolve) => (reply = resolve)));
  await renderApp('/');
  await act(async () => [gone, unreached].forEach((begun) => savePosition(begun, 5000)));
  await findLink(/^Gone/);
  await waitFor(() => expect(asked).toHaveBeenCalledTimes(1));

  reply(refusal(404, 'not_found'));
  await waitFor(() => expect(useListening.getState().unfinished).toMatchObject([{ id: unreached.id }]));
  expect(await findLink(/^Unreached/)).toBeVisible();
});

test('Home lists a category in the chosen language, and offers a way out when there is nothing', async () => {
  answer('GET /shows', ({ query }) => aPage(query.language ? [] : [aShow({ title: `All about ${query.category}` })]));
  usePreferences.setState({ showLanguage: 'ta' });
  await renderApp('/');
  await press('Science', 'radio');
  await screen.findByText('There is nothing here in தமிழ் so far.');
  await press('Show all languages');
  expect(await findLink('All about Science')).toBeVisible();
});

test('on a new server Home invites the first podcast, and still has the shows that one is invited to', async () => {
  signIn();
  for (const call of ['GET /shows', 'GET /new-episodes']) answer(call, aPage([]));
  answer('GET /invited-shows', [aShow({ title: 'Family' })]);
  await renderApp('/');
  await screen.findByText('Be the first voice here');
  expect(within(await screen.findByLabelText('Shared with you')).getByText('Family')).toBeVisible();
  expect(screen.queryByText('Trending this week')).toBeNull();
});

test('subscribing completes after signing in, and a change that fails is taken back', async () => {
  let subscription = null;
  answer(`GET /shows/${show.id}`, () => ({ ...show, subscription }));
  answer(`PUT /shows/${show.id}/subscription`, () => (subscription = { notify: true }));
  answer(`DELETE /shows/${show.id}/subscription`, refusal(503, 'unavailable'));
  await renderApp(`/show/${show.id}`);
  await press('Subscribe');
  await screen.findByText('Welcome to Mynah');
  expect(subscription).toBeNull();
  await finishSigningIn();
  expect(await screen.findByRole('switch', { name: 'Notify me of new episodes' })).toBeChecked();

  await press('Subscribed');
  await screen.findByText(/Mynah is having trouble/);
  expect(await screen.findByRole('button', { name: 'Subscribed' })).toBeVisible();
});

test('the link to a private show opens once its listener has signed in', async () => {
  answer(`GET /shows/${show.id}`, ({ token }) => (token ? show : refusal(404, 'not_found')));
  await renderApp(`/show/${show.id}`);
  await press('Sign in');
  await screen.findByText('Welcome to Mynah');
  await finishSigningIn();
  expect(await screen.findByText('Stories for the dark.')).toBeVisible();
});

test('Home, offline with nothing saved, leads to Downloads', async () => {
  signIn();
  await renderApp('/');
  await findLink(EPISODE_LINK);
  await setOnline(false);
  await press('Science', 'radio');
  await press('Go to Downloads');
  expect(await screen.findByText('No downloads yet')).toBeVisible();
});

test('Search follows the typing, the kind and what is published, and says when it finds nothing or is offline', async () => {
  const hits = [
    { ...show, type: 'show' },
    { ...episode, type: 'episode' },
  ];
  answer('GET /search', ({ query }) =>
    aPage(hits.filter(({ type }) => query.q === 'night' && type === (query.type ?? type))),
  );
  await renderApp('/search?q=xyz');
  await screen.findByText(/Nothing matches “xyz”/);
  await fill('Search shows and episodes', ' night ');
  await findLink(EPISODE_LINK);
  await press('Shows', 'tab');
  await waitFor(() => expect(screen.queryByRole('link', { name: EPISODE_LINK })).toBeNull());
  await findLink('Night Tales');

  await press('Library', 'link');
  hits.push({ ...aShow({ title: 'Night Owls' }), type: 'show' });
  outdateCatalog(queryClient);
  await press('Search', 'link');
  await findLink('Night Owls');

  await setOnline(false);
  await fill('Search shows and episodes', 'day');
  expect(await screen.findByText('You’re offline')).toBeVisible();
});
