import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { SwipeRow } from 'react-native-swipe-list-view';
import { startDownloads } from '@/services/downloads/actions';
import { keepDownloading } from '@/services/downloads/upkeep';
import { useDownloads } from '@/stores/downloads';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { playersOf, soundingPlayers } from '../support/audio-players';
import { holdTransfers } from '../support/downloads';
import { renderApp, setOnline, signIn } from '../support/render';
import { aPage, aPlayableEpisode, aShow } from '../support/samples';

const chapters = [
  { title: 'Welcome', startMs: 0, endMs: 120_000 },
  { title: 'The storm', startMs: 120_000, endMs: 600_000 },
];
const episode = aPlayableEpisode({ title: 'Lighthouse', chapters, audioBytes: 40 * 1024 });
const other = aPlayableEpisode({ title: 'Harbour', audioUrl: 'https://mynah.test/harbour.mp3' });

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const keptFiles = () => new Directory(Paths.document, 'downloads').list();

async function swipeFirstRow() {
  await act(async () => screen.UNSAFE_getAllByType(SwipeRow)[0].props.swipeGestureBegan());
}

beforeEach(() => {
  answer(`GET /episodes/${episode.id}/published`, episode);
  answer(`GET /episodes/${episode.id}/comments`, aPage([]));
});

test('a guest plays from a chapter, and works the mini and the full player', async () => {
  const recorded = answer(`POST /episodes/${episode.id}/plays`);
  playersOf('*', { loadMs: 2000 });
  await renderApp(`/episode/${episode.id}`);
  await press(/^The storm/);
  await pass(1000);
  expect(screen.getAllByText('Buffering…')).toHaveLength(2);
  await pass(2500);
  expect(recorded).toHaveBeenCalledTimes(1);

  await press('Open the player: Lighthouse');
  expect(await screen.findByText('Now playing')).toBeOnTheScreen();
  await press('Forward 15 seconds');
  await press('Forward 15 seconds');
  await press('Back 15 seconds');
  expect(screen.getByText('2:16')).toBeOnTheScreen();
  await press('Speed: 1×');
  expect(screen.getAllByRole('radio')).toHaveLength(7);
  await press('1.25×', 'radio');
  await press('Sleep timer: Off');
  await press('15 minutes', 'radio');
  await pass(2500);
  expect(screen.getByText('14:58')).toBeOnTheScreen();
  expect(soundingPlayers()).toMatchObject([{ playbackRate: 1.25 }]);

  await press('Close');
  await press('Stop and close the player');
  expect(soundingPlayers()).toEqual([]);
});

test('a download shows progress, is cancelled, retried, played offline and swiped away', async () => {
  signIn();
  answer('GET /subscriptions', aPage([]));
  const transfers = holdTransfers();
  await renderApp(`/episode/${episode.id}`);
  await press('Download Lighthouse');
  await act(async () => transfers[0].receive(10 * 1024));
  expect(screen.getByText('25%')).toBeOnTheScreen();
  await press('Cancel the download of Lighthouse');
  expect(transfers[0].signal.aborted).toBe(true);
  expect(keptFiles()).toEqual([]);

  await press('Download Lighthouse');
  await press('Library', 'link');
  await press('Downloads', 'tab');
  for (let tries = 0; tries < 4; tries++) {
    transfers.at(-1).cut();
    await pass(15_000);
  }
  await press('Try again to download Lighthouse');
  await act(async () => transfers[5].receive(20 * 1024));
  expect(screen.getByText('20 KB of 40 KB')).toBeOnTheScreen();
  await setOnline(false);
  expect(screen.getByText('Waiting for a connection…')).toBeOnTheScreen();
  await setOnline(true);
  await act(async () => transfers[5].finish(episode.audioBytes));
  expect(screen.getByText('41 KB used')).toBeOnTheScreen();

  await setOnline(false);
  await press('Play Lighthouse');
  await pass(1000);
  expect(soundingPlayers()).toMatchObject([
    { uri: expect.stringMatching(/^file:.*mp3$/), lockScreen: { artworkUrl: expect.stringMatching(/^file:/) } },
  ]);

  await swipeFirstRow();
  await press('Delete');
  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
  expect(keptFiles()).toEqual([]);
});

describe('a download that is cut off', () => {
  const small = { ...episode, audioBytes: 6 };
  let transfers, stop;

  async function cutAfter(bytes) {
    transfers.at(-1).receive(bytes);
    transfers.at(-1).cut();
    await pass(60_000);
  }

  async function finish(bytes) {
    transfers.at(-1).finish(bytes);
    await pass(0);
    const [{ status, localPath }] = useDownloads.getState().downloads;
    return [status, ...new File(Paths.document, localPath).bytesSync()];
  }

  beforeEach(async () => {
    signIn();
    answer(`GET /episodes/${episode.id}/published`, small);
    transfers = holdTransfers();
    stop = keepDownloading();
    await startDownloads(small);
    await pass(0);
  });
  afterEach(() => stop());

  test('goes on by itself from where it was, also after a time offline', async () => {
    await cutAfter(1);
    await setOnline(false);
    await cutAfter(2);
    await setOnline(true);
    expect(await finish(3)).toEqual(['done', 1, 2, 2, 3, 3, 3]);
    expect(transfers.map(({ range }) => range)).toEqual([undefined, 'bytes=1-', 'bytes=3-']);
  });

  test('starts afresh if the episode has other audio by then', async () => {
    answer(`GET /episodes/${episode.id}/published`, { ...small, audioUrl: 'https://mynah.test/remixed.mp3' });
    await cutAfter(2);
    expect(await finish(6)).toEqual(['done', 2, 2, 2, 2, 2, 2]);
  });
});

test('a subscription’s switch sets whether it notifies', async () => {
  signIn();
  const show = aShow({ notify: true });
  answer('GET /subscriptions', () => aPage([show]));
  answer(`PUT /shows/${show.id}/subscription`, ({ body }) => Object.assign(show, body));
  await renderApp('/library');
  await press(/new episodes of Night Tales/, 'switch');
  await pass(100);
  expect(show.notify).toBe(false);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a first playlist is made from an episode, once, even if adding the episode fails at first', async () => {
  signIn();
  const playlist = { id: 'walk', name: 'Walk', episodes: [] };
  answer('GET /playlists', []);
  answer('PATCH /playlists/walk', playlist);
  const created = answer('POST /playlists', playlist);
  await renderApp(`/episode/${episode.id}`);
  await press('Add to playlist');
  await fill('Name of the new playlist', 'Walk');
  await press('Save');
  expect(await screen.findByText(/Can’t reach Mynah/)).toBeOnTheScreen();

  answer(`PUT /playlists/walk/episodes/${episode.id}`, { ...playlist, episodes: [episode] });
  await press('Save');
  expect(await screen.findByText('Added to “Walk”')).toBeOnTheScreen();
  expect(created).toHaveBeenCalledTimes(1);

  await press('Add to playlist');
  await screen.findByLabelText('Name of the new playlist');
  await act(async () => void signIn());
  await pass(1000);
  expect(screen.queryByRole('heading', { name: 'Add to playlist' })).not.toBeOnTheScreen();
});

test('a playlist’s changes show at once, can be undone, and are taken back when refused', async () => {
  signIn();
  const playlistOf = (...episodes) => ({ id: 'walk', name: 'Walk', episodes });
  const expectOrder = (...titles) =>
    waitFor(() =>
      expect(screen.getAllByText(/^(Lighthouse|Harbour)$/).map(({ props }) => props.children)).toEqual(titles),
    );
  answer('GET /playlists/walk', playlistOf(episode, other));
  answer(`DELETE /playlists/walk/episodes/${episode.id}`, playlistOf(other));
  const placed = answer(`PUT /playlists/walk/episodes/${episode.id}`, playlistOf(episode, other));
  await renderApp('/playlist/walk');
  await expectOrder('Lighthouse', 'Harbour');

  await swipeFirstRow();
  await press('Remove');
  await expectOrder('Harbour');
  await press('Undo');
  await expectOrder('Lighthouse', 'Harbour');
  expect(placed).toHaveBeenLastCalledWith(expect.objectContaining({ body: { order: 0 } }));

  placed.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000, refusal(503, 'unavailable'))));
  await fireEventAsync(screen.getByRole('button', { name: /^(Move|Reorder|Drag) Lighthouse/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'later' },
  });
  await expectOrder('Harbour', 'Lighthouse');
  await pass(5000);
  await expectOrder('Lighthouse', 'Harbour');
  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();

  await press('Play all');
  await press('Open the player: Lighthouse');
  await press('Play next: Harbour');
  await pass(1000);
  expect(soundingPlayers()).toMatchObject([{ uri: other.audioUrl }]);
});
