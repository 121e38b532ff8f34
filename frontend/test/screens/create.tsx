import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getItemAsync } from 'expo-secure-store';
import { palettes } from '@/theme';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { allowErrors } from '../support/console';
import { renderApp, signIn } from '../support/render';
import { anEpisode, aPage, aPodcast, aUser } from '../support/samples';

test('a newcomer signs in past a wrong code, starts a podcast in Tamil and shares its address', async () => {
  const user = aUser();
  const podcasts = [];
  const sent = answer('POST /auth/code');
  answer('POST /auth/signin', ({ body }) =>
    body.code === '123456' ? { token: 'new', user } : refusal(401, 'code_wrong'),
  );
  answer('GET /me', user);
  answer('GET /podcasts', () => podcasts);
  const created = answer('POST /podcasts', ({ body }) => podcasts[podcasts.push(aPodcast(body)) - 1]);
  const { sharing } = await renderApp('/create');

  await press('Start a podcast');
  await fill('Email', 'asha@');
  await press('Send a code');
  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  await fill('Email', ' Asha@Example.com ');
  await press('Send a code');
  await fill('Code', '000000');
  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  await fill('Code', '123 456');

  await fill('Title', 'இரவுக் கதைகள்');
  await press(/^Category/);
  await press('Fiction', 'radio');
  await press(/^Language/);
  await fill('Search', 'tamil');
  await press(/தமிழ்/, 'radio');
  await press('Create podcast');
  await press('Share RSS address');

  expect(sent.mock.calls[0][0].body).toEqual({ email: 'asha@example.com', locale: 'en' });
  expect(created.mock.calls[0][0]).toMatchObject({ token: 'new', body: { category: 'Fiction', language: 'ta' } });
  expect(sharing.shareLink).toHaveBeenCalledWith(podcasts[0].rssUrl);
  expect(screen.getByText('இரவுக் கதைகள்')).toHaveStyle({ fontFamily: 'NotoSansTamil700' });
  expect(JSON.parse(await getItemAsync('mynah.session')).state.token).toBe('new');
});

test('a podcast that is created while the list is first loading shows in it', async () => {
  signIn();
  let replyLate;
  answer('GET /podcasts', () => new Promise((resolve) => (replyLate = resolve)));
  const created = answer('POST /podcasts', ({ body }) => aPodcast(body));
  await renderApp('/create');
  await act(async () => router.push('/podcasts/new'));
  await fill('Title', 'Chai Break');
  await press(/^Category/);
  await press('Comedy', 'radio');
  await press('Create podcast');
  await waitFor(() => expect(created).toHaveBeenCalled());

  answer('GET /podcasts', [created.mock.results[0].value]);
  await act(async () => replyLate([]));
  expect(await screen.findByRole('link', { name: /Chai Break/ })).toBeVisible();
});

test('a draft is renamed, and a failed save keeps the typed title', async () => {
  signIn();
  const podcast = aPodcast({ draftCount: 1 });
  const episode = anEpisode({ podcastId: podcast.id });
  answer(`GET /podcasts/${podcast.id}`, podcast);
  answer(`GET /podcasts/${podcast.id}/episodes`, () => aPage([episode]));
  await renderApp(`/podcasts/${podcast.id}`);

  await press('More for The last lighthouse');
  await press('Rename');
  await fill('Title', 'The keeper');
  await press('Save');
  expect(await screen.findByText(/Can’t reach Mynah/)).toBeOnTheScreen();
  answer(`PATCH /episodes/${episode.id}`, ({ body }) => Object.assign(episode, body));
  await press('Save');
  expect(await screen.findByText('The keeper')).toBeVisible();
});

test('a refused token opens Sign in, and declining leaves a guest with nothing of the account', async () => {
  signIn();
  answer('GET /podcasts', [aPodcast()]);
  answer('GET /me', refusal(401, 'unauthorized'));
  await renderApp('/create');

  expect(await screen.findByText('Sign in again')).toBeVisible();
  await press('Not now');
  expect(await screen.findByText('Start a podcast')).toBeVisible();
  expect(screen.queryByText('Night Tales')).toBeNull();
});

test('Settings shows the plan that the server now reports, and changes the theme', async () => {
  const user = { ...signIn(), plan: 'pro' };
  answer('GET /me', user);
  const changed = answer('PATCH /me', ({ body }) => ({ ...user, ...body }));
  await renderApp('/settings');
  expect(await screen.findByText('Mynah Pro')).toBeVisible();

  await press('Dark', 'radio');
  expect(screen.getByText('Theme')).toHaveStyle({ color: palettes.dark.text });
  await press('Light', 'radio');
  expect(screen.getByText('Theme')).toHaveStyle({ color: palettes.light.text });
  await waitFor(() => expect(changed.mock.lastCall[0].body).toEqual({ theme: 'light' }));
});

test('after a crash on a bad reply, another try asks the server again', async () => {
  allowErrors(/TypeError.*null/);
  signIn();
  answer('GET /podcasts', [null]);
  await renderApp('/create');
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  answer('GET /podcasts', [aPodcast()]);
  await press('Try again');
  expect(await screen.findByRole('link', { name: 'Create' })).toBeVisible();
  await press('Create', 'link');
  expect(await screen.findByText('Night Tales')).toBeVisible();
});
