import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Linking } from 'react-native';
import { usePaywall } from '@/stores/paywall';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { renderApp, signIn } from '../support/render';
import { aPage, aPlayableEpisode, aPodcast } from '../support/samples';

const EMBED = 'https://mynah.test/embed/1';

async function openDistribution(podcastFields = {}) {
  signIn();
  const podcast = aPodcast({ publishedCount: 1, ...podcastFields });
  const path = `/podcasts/${podcast.id}`;
  const untouched = { podcastId: podcast.id, status: 'not_submitted', listingUrl: null, delivery: null, reason: null };
  const platforms = [
    { platform: 'spotify', name: 'Spotify', method: 'form', formUrl: 'https://form.test/', mailsOwner: true },
    { platform: 'gaana', name: 'Gaana', method: 'form', formUrl: 'https://other.test/' },
    { platform: 'samsung', name: 'Samsung', method: 'catalog' },
  ].map((each) => ({ id: each.platform, ...untouched, ...each }));
  const reach = {
    platforms,
    links: [],
    micrositeUrl: 'https://mynah.test/shows/1',
    embedUrl: EMBED,
    playerColors: null,
  };
  /** Answers a call by changing what the server holds. */
  const serve = (method, rest, change) => answer(`${method} ${path}${rest}`, ({ body }) => (change(body), reach));
  answer('GET /podcasts', () => [podcast]);
  answer(`GET ${path}`, () => podcast);
  const read = answer(`GET ${path}/distribution`, () => reach);
  await renderApp(`${path}/distribution`);
  return { podcast, path, reach, serve, read };
}

test('Distribute everywhere sends what it can, then guides through the forms without marking any itself', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { podcast, path, reach, serve } = await openDistribution();
  serve('POST', '/distribution', () => (reach.platforms[2].status = 'submitted'));
  const marked = serve('PUT', '/distribution/spotify', (mark) => Object.assign(reach.platforms[0], mark));
  answer(`PATCH ${path}`, ({ body }) => ({ ...podcast, emailInFeedUntil: body.emailInFeed && '2030-01-08T10:00:00Z' }));

  await press('Distribute everywhere');
  await screen.findByText('Spotify · 1 of 2');
  await press('Show my email in the feed', 'switch');
  await screen.findAllByText(/Anyone can read asha@example.com there until/);
  await press('Copy feed and open the form');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('https://form.test/'));
  expect(setStringAsync).toHaveBeenLastCalledWith(podcast.rssUrl);
  expect(marked).not.toHaveBeenCalled();

  await press('Submitted', 'radio');
  await press('Save and go on');
  await screen.findByText('Gaana · 2 of 2');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
  await press('Done');
  for (const name of ['Spotify: Submitted', 'Gaana: Not submitted', 'Samsung: Submitted']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a typed link outlasts news from the server, and its sheet asks before closing', async () => {
  const { reach, serve } = await openDistribution();
  serve('POST', '/distribution/samsung', () => (reach.platforms[2].status = 'submitted'));
  await press('Samsung: Not submitted');
  await press('Live', 'radio');
  await fill('Your show’s link there', 'samsung.test/tales');
  await press('Submit to Samsung');
  await screen.findByText(/has handed your show/);
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('samsung.test/tales')).toBeOnTheScreen();
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Status')).toBeNull());
});

test('undoing the removal of a platform’s link makes that platform live again', async () => {
  const { reach, serve } = await openDistribution();
  const marked = serve('PUT', '/distribution/samsung', ({ listingUrl: url }) =>
    reach.links.push({ id: 'samsung', name: 'Samsung', url }),
  );
  serve('DELETE', '/links/samsung', () => reach.links.pop());
  await press('Samsung: Not submitted');
  await press('Live', 'radio');
  await fill('Your show’s link there', 'samsung.test/tales');
  await press('Save');
  await press('Links', 'tab');
  await press('More for Samsung');
  await press('Remove link');
  await press('Undo');
  const live = { status: 'live', listingUrl: 'https://samsung.test/tales' };
  await waitFor(() => expect(marked.mock.calls.map(([{ body }]) => body)).toEqual([live, live]));
});

test('a show that is not ready is told what it lacks', async () => {
  await openDistribution({ publishedCount: 0 });
  expect(await screen.findByRole('button', { name: 'Distribute everywhere' })).toBeDisabled();
  for (const name of [/Publish an episode first/, /Describe your show/, /Say who makes it/]) {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  }
});

test('a private show has nothing to distribute', async () => {
  const { read } = await openDistribution({ visibility: 'private' });
  await screen.findByText('This podcast is private');
  expect(read).not.toHaveBeenCalled();
});

test('a pasted link is tidied and kept, and removing it can be undone', async () => {
  const { reach, serve } = await openDistribution();
  serve('POST', '/links', ({ url }) => reach.links.push({ id: 'one', name: 'example.org', url }));
  serve('DELETE', '/links/one', () => reach.links.pop());
  await press('Links', 'tab');
  await fill('Paste a link', 'my show');
  await press('Add link');
  await screen.findByText(/^Paste a web address/);
  await fill('Paste a link', 'Hear it: https://example.org/tales?si=1');
  await press('Platforms', 'tab');
  await press('Links', 'tab');
  await press('Add link');

  await press('More for example.org');
  await press('Remove link');
  await screen.findByText('No links yet');
  await press('Undo');
  await press('Copy all');
  expect(setStringAsync).toHaveBeenLastCalledWith('example.org: https://example.org/tales');
});

test('the preview and the code follow the choices, and colours need Pro', async () => {
  const { podcast, path, reach, serve } = await openDistribution();
  const episode = aPlayableEpisode({ title: 'The keeper' });
  answer(`GET /shows/${podcast.id}/episodes`, aPage([episode]));
  await press('Website', 'tab');
  await press('What it plays: Latest episodes');
  await press('The keeper', 'radio');
  await press('Dark', 'radio');
  await press('Copy embed code');
  const uri = `${EMBED}/episodes/${episode.id}?theme=dark`;
  expect(screen.getByLabelText('Podcast player')).toHaveProp('source', { uri });
  expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining(`<iframe src="${uri}"`));

  serve('PUT', '/player-colors', (colors) => (reach.playerColors = colors));
  await press('Your own colours', 'switch');
  await fill('Background', 'FFF');
  await press('Use these colours');
  await screen.findByDisplayValue('#ffffff');

  answer(`PUT ${path}/player-colors`, refusal(402, 'plan_custom_player'));
  await press('Ocean', 'radio');
  await waitFor(() => expect(usePaywall.getState()).toMatchObject({ open: true, reason: 'custom_player' }));
});
