import { sourceOfClip } from '@mynah/core/api/library';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { EffectChooser } from '@/components/sounds/EffectChooser';
import { SaveSoundSheet } from '@/components/sounds/SaveSoundSheet';
import { SoundsPanel } from '@/components/sounds/SoundsPanel';
import { usePodcastTheme } from '@/hooks/usePodcastTheme';
import { loadLanguage } from '@/locales';
import { editDraft, undo } from '@/services/drafts/editing';
import { draftOf } from '@/services/drafts/workspace';
import { keepSending } from '@/services/outbox/sending';
import { queryClient } from '@/services/query-client';
import { place } from '@/services/sounds/placement';
import { stingOf } from '@/services/sounds/theme';
import { inOrder, newId, segmentOf, sourceWith } from '../../../core/test/support';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { playersOf, soundingPlayers } from '../support/audio-players';
import { aClip, bundled, LIBRARY, RAIN } from '../support/clips';
import { renderPart, setOnline, signIn } from '../support/render';
import { anEpisode, aPodcast } from '../support/samples';
import { perform } from '../support/studio';

const voices = [sourceWith([[30, -20]]), sourceWith([[30, -20]])];
const takes = inOrder(segmentOf(voices[0], { label: 'Welcome' }), segmentOf(voices[1], { label: 'Story' }));

function ThemedPanel(props) {
  usePodcastTheme(props.episodeId);
  useEffect(() => keepSending(), []);
  return <SoundsPanel playheadMs={() => 4000} onClose={() => {}} {...props} />;
}

async function openSounds({ segments = takes, library = LIBRARY, mine = [], themePiece = null, swapId } = {}) {
  const podcast = aPodcast({ category: 'Education', themePiece });
  const episode = anEpisode({ podcastId: podcast.id });
  const onPlaced = jest.fn();
  signIn();
  answer('GET /library', library);
  answer('GET /sounds', mine);
  answer(`GET /podcasts/${podcast.id}`, podcast);
  answer(`PUT /podcasts/${podcast.id}/theme`, ({ body }) => void (podcast.themePiece = body.piece));
  answer(`GET /episodes/${episode.id}`, episode);
  answer(`GET /episodes/${episode.id}/segments`, { revision: segments.length && 1, segments });
  for (const source of [...voices, ...LIBRARY.map(sourceOfClip)])
    answer(`GET /media/${source.id}`, { status: 'ready', source, previewUrl: 'https://mynah.test/take' });
  await renderPart(<ThemedPanel episodeId={episode.id} swapId={swapId} onPlaced={onPlaced} />);
  await waitFor(() => expect(queryClient.getQueryData(['podcasts', 'one', podcast.id])).toBeDefined());
  return {
    id: episode.id,
    podcast,
    onPlaced,
    added: () => draftOf(episode.id).segments.filter(({ clipId }) => clipId),
  };
}

const listed = () => screen.queryAllByLabelText(/^Hear (?!it)/).map(({ props }) => props.accessibilityLabel.slice(5));

const expectToHear = (...uris) =>
  waitFor(() =>
    expect(
      soundingPlayers()
        .map(({ uri }) => uri)
        .sort(),
    ).toEqual(uris),
  );

test('suggests, filters by tile, mood and length, and searches every shelf', async () => {
  const { added } = await openSounds();
  await screen.findByText('Good for Education');
  expect(listed()).toEqual(['Late Train Home', 'Porch Light', 'Monsoon Letters']);
  await act(() => loadLanguage('hi'));
  const inHindi = screen.queryByRole('heading', { name: 'और आज़माएँ' });
  await act(() => loadLanguage('en'));
  expect(inHindi).not.toBeNull();
  await press('Sad', 'radio');
  expect(listed()).toEqual(['Late Train Home']);
  expect(screen.getByRole('heading', { name: 'Sad' })).toBeOnTheScreen();
  await press('Acoustic', 'radio');
  await press('Clear filters');
  await press('Length');
  await press('2 to 8 s', 'radio');
  await press('Add Porch Light');
  expect(added()).toMatchObject([{ clipId: 'porch-light-sting', order: 1 }]);

  await press('Ambience', 'tab');
  await press('City life', 'radio');
  expect(listed()).toEqual(['Café Corner']);
  await fill('Search sounds', 'rain');
  expect(listed()).toEqual(['Soft Rain', 'Monsoon Letters']);
  await fill('Search sounds', 'xqzzy');
  await press('Clear search');
  expect(listed()).toEqual(['Café Corner']);
  await press('Show all');
  expect(listed()).toContain('Soft Rain');
  await fill('Search sounds', 'tabla intro');
  await press('Add Monsoon Letters');
  expect(added()[0]).toMatchObject({ clipId: 'monsoon-letters-intro', order: 0 });
});

test('keeps its search when it is drawn anew, until it is closed', async () => {
  const { id, onPlaced } = await openSounds();
  async function drawAnew() {
    await screen.unmountAsync();
    await renderPart(<ThemedPanel episodeId={id} onPlaced={onPlaced} />);
    return screen.getByLabelText('Search sounds');
  }
  await fill('Search sounds', 'rain');
  expect(await drawAnew()).toHaveDisplayValue('rain');
  await press('Close');
  expect(await drawAnew()).toHaveDisplayValue('');
  await press('Add Porch Light');
  await drawAnew();
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('filters sounds of my own by their length as cropped', async () => {
  const cropped = { durationMs: 60_000, part: { trimStartMs: 0, trimEndMs: 3000 } };
  await openSounds({ mine: [aClip('Catchphrase', cropped), aClip('Jingle', { durationMs: 60_000 })] });
  await press('Mine', 'tab');
  await press('2 to 8 s', 'radio');
  expect(listed()).toEqual(['Catchphrase']);
});

test('plays a piece, its cuts, and it under the voice, and stops when it leaves the list', async () => {
  await openSounds();
  await press('Hear Porch Light');
  await expectToHear('file:///porch-light-bed');
  await perform('Position in Porch Light', 'increment');
  await waitFor(() => expect(soundingPlayers()[0].seeks.at(-1)[0]).toBeGreaterThan(4));
  await press('Intro 0:11', 'radio');
  await expectToHear('file:///porch-light-intro');
  await press('Bed', 'radio');
  await press('Hear it under my voice', 'switch');
  await expectToHear('file:///porch-light-bed', 'https://mynah.test/take');
  await press('Ambience', 'tab');
  await expectToHear();

  playersOf(RAIN.url, { fails: true });
  await setOnline(false);
  await press('Hear Soft Rain');
  await screen.findByText(/isn’t on this device/);
});

test('adds under chosen takes at a chosen volume, and offers Undo until the next edit', async () => {
  const { id, added, onPlaced } = await openSounds();
  await press('Hear Porch Light');
  await press('Choose where');
  await press('The whole episode', 'switch');
  await press('Story', 'switch');
  await press('Welcome', 'switch');
  await perform('Volume', 'decrement');
  await press('Listen');
  await expectToHear('file:///porch-light-bed', 'https://mynah.test/take');
  await press('Add to episode');
  expect(added()).toMatchObject([{ clipId: 'porch-light-bed', volume: 0.45, bed: { segmentIds: [takes[1].id] } }]);
  expect(onPlaced).toHaveBeenCalledTimes(1);
  await expectToHear();

  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
  await act(async () => editDraft(id, (segments) => segments.slice(0, 1)));
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('keeps favourites and recents for each account', async () => {
  await openSounds();
  await press('Add Monsoon Letters to favourites');
  await press('Add Porch Light');
  await press('Add Late Train Home');
  await screen.findByText('Late Train Home replaces Porch Light');
  await press('Recent', 'radio');
  expect(listed()).toEqual(['Late Train Home', 'Porch Light']);
  await press('Favourites', 'radio');
  expect(listed()).toEqual(['Monsoon Letters']);
  await act(async () => signIn());
  expect(listed()).toEqual([]);
});

test('swaps a cut for the same cut of another piece', async () => {
  const segments = place(takes, bundled('porch-light-outro'), { where: 'between', index: 1 }, newId);
  const { added } = await openSounds({ segments, swapId: segments[1].id });
  await press('Swap for Monsoon Letters');
  expect(added()).toMatchObject([{ id: segments[1].id, order: 1, clipId: 'monsoon-letters-outro' }]);
});

test('undoing a theme takes it from the episode and gives the podcast back its own', async () => {
  const { podcast, added } = await openSounds({ themePiece: 'monsoon-letters' });
  await press('Hear Porch Light');
  await press('Use as theme');
  expect(added().map(({ theme }) => theme)).toEqual(['intro', 'sting', 'outro']);
  await waitFor(() => expect(podcast.themePiece).toBe('porch-light'));
  await press('Undo');
  expect(added()).toEqual([]);
  await waitFor(() => expect(podcast.themePiece).toBe('monsoon-letters'));
});

test('a theme chosen offline reaches the podcast after the app has been closed', async () => {
  const { podcast } = await openSounds();
  await press('Hear Porch Light');
  await setOnline(false);
  await press('Use as theme');
  await screen.unmountAsync();
  queryClient.clear();
  await setOnline(true);
  const stop = keepSending();
  await waitFor(() => expect(podcast.themePiece).toBe('porch-light')).finally(stop);
});

test("a new episode gets its podcast's theme once", async () => {
  const { id, added } = await openSounds({ segments: [], themePiece: 'porch-light' });
  await waitFor(() => expect(added().map(({ clipId }) => clipId)).toEqual(['porch-light-intro', 'porch-light-outro']));
  expect(stingOf(added())).toMatchObject({ clipId: 'porch-light-sting' });
  await act(async () => undo(id));
  await press('Hear Porch Light');
  expect(screen.getByLabelText('Hear it under my voice')).toBeDisabled();
  expect(added()).toEqual([]);
});

let answerLate;
test.each([
  ['fails', refusal(503, 'unavailable')],
  ['is slow', () => new Promise((resolve) => (answerLate = resolve))],
])('shows the bundled sounds and a retry when the library %s', async (_how, library) => {
  await openSounds({ library });
  expect(listed()).toHaveLength(3);
  await press('Ambience', 'tab');
  await screen.findByLabelText('Try again');
  answer('GET /library', LIBRARY);
  await press('Try again');
  await screen.findByText('Soft Rain');
  expect(screen.queryByLabelText('Try again')).toBeNull();
  answerLate?.([]);
});

test('renames and deletes a sound of my own, and then says how to save one', async () => {
  const mine = [aClip('Catchphrase', { category: 'mine' })];
  await openSounds({ mine });
  answer('PATCH /sounds/catchphrase', ({ body }) => Object.assign(mine[0], body));
  answer('DELETE /sounds/catchphrase', () => void mine.pop());
  await press('Mine', 'tab');
  await press('Hear Catchphrase');
  await press('More for Catchphrase');
  await press('Rename');
  await fill('Name', 'Good night');
  await press('Save');
  await press('More for Good night');
  await press('Delete');
  await press('Delete');
  await screen.findByText(/choose “Save as my sound”/);
});

test('saving a take as a sound shows a refusal, and keeps what was typed', async () => {
  signIn();
  const onClose = jest.fn();
  const part = { trimStartMs: 4000, trimEndMs: 9000 };
  await renderPart(<SaveSoundSheet segment={{ ...takes[0], ...part }} onClose={onClose} />);
  answer('POST /sounds', refusal(409, 'too_many_sounds'));
  await fill('Name', ' Jingle ');
  await press('Music', 'radio');
  await press('Save');
  await screen.findByText(/no room for more sounds/);
  const saved = answer('POST /sounds', {});
  await press('Save');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(saved.mock.calls[0][0].body).toEqual({ sourceId: voices[0].id, name: 'Jingle', kind: 'music', part });
});

test('the effect chooser finds effects alone', async () => {
  const onChoose = jest.fn();
  answer('GET /library', LIBRARY);
  await renderPart(<EffectChooser onChoose={onChoose} onClose={() => {}} />);
  await fill('Search sounds', 'vinyl');
  expect(listed()).toEqual(['Record Scratch']);
  await press('Choose Record Scratch');
  expect(onChoose).toHaveBeenCalledWith(expect.objectContaining({ id: 'record-scratch' }));
});
