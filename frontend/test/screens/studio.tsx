import { sequenceOf } from '@mynah/core/arrangement/segment';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { StudioScreen } from '@/components/studio/StudioScreen';
import { records } from '@/services/device/records';
import { newId, setDiscarded, startDraft } from '@/services/drafts/editing';
import { files } from '@/services/files';
import { inOrder } from '../../../core/test/support';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { players } from '../support/audio-players';
import { importFile, openDraft } from '../support/drafts';
import { renderPart, setOnline, signIn } from '../support/render';
import { aSound, aTake, openStudio, perform } from '../support/studio';

const MERGED = {
  status: 'done',
  url: 'https://mynah.test/merged.mp3',
  downloadUrl: 'https://mynah.test/saved.mp3',
  durationMs: 60_000,
};
const twoTakes = () => inOrder(aTake('Welcome'), aTake('Letters'));
const labelsOf = (segments) => sequenceOf(segments).map(({ label }) => label);

test('a Studio that holds only a theme still teaches the three steps, and shows a bed that waits for a voice', async () => {
  await openStudio([
    aSound('Intro', { kind: 'music', theme: 'intro' }),
    aSound('Rain', { bed: { segmentIds: 'all' } }),
  ]);
  expect(screen.getByText('Your episode, in three steps')).toBeOnTheScreen();
  expect(screen.getByLabelText('Edit Intro')).toBeOnTheScreen();
  expect(screen.getByText('Rain will play under your voice')).toBeOnTheScreen();
});

test('cards are reordered without a drag, the edit is undone and redone, and the episode is renamed', async () => {
  const { episode, segments, stored } = await openStudio(twoTakes());
  await perform('Move Welcome', 'later');
  await press('Undo');
  expect(labelsOf(segments())).toEqual(['Welcome', 'Letters']);
  await press('Redo');
  await press('Rename episode');
  await fill('Title', 'आख़िरी दीपस्तंभ');
  await press('Save');
  await screen.findByText('Draft · saved');
  expect(labelsOf(stored())).toEqual(['Letters', 'Welcome']);
  expect(episode.title).toBe('आख़िरी दीपस्तंभ'.normalize());
});

test('a removed take comes back from Recently removed, with edits that the server never saw', async () => {
  const { segments, path } = await openStudio([aTake('Welcome')]);
  const lastSaved = { ...segments()[0], label: 'Take 1' };
  answer(`GET ${path}/removed`, [{ segment: lastSaved, layers: [], removedAt: '2999-01-01T00:00:00.000Z' }]);
  await press('Edit Welcome');
  await press('Remove from episode');
  expect(screen.getByLabelText('Merge')).toBeDisabled();
  await press('Recently removed');
  await press('Restore Welcome');
  await waitFor(() => expect(labelsOf(segments())).toEqual(['Welcome']));
});

test('leaving the app ends the preview, and leaves no player that the phone could restart', async () => {
  await openStudio(twoTakes());
  await press('Play the episode');
  await waitFor(() => expect(players.some(({ playing }) => playing)).toBe(true));
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(players.filter(({ released }) => !released)).toEqual([]);
  expect(screen.getByLabelText('Play the episode')).toBeOnTheScreen();
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
});

test('a double tap on Done does not press Merge, which lies under it', async () => {
  await openStudio(twoTakes());
  const tap = (name, timestamp) =>
    fireEventAsync.press(screen.getByLabelText(name), { nativeEvent: { pageX: 350, pageY: 28, timestamp } });
  await setOnline(false);
  await press('Edit Welcome');
  await tap('Done', 1000);
  await tap('Merge', 1150);
  expect(screen.queryByText(/merging starts once/) === null).toBe(true);
  await tap('Merge', 2000);
  await screen.findByText(/merging starts once/);
  await press(/^Cancel/);
});

test('a merge asked for offline waits for the edits, shows progress, plays, is shared, and goes stale', async () => {
  const { episode, path, stored } = await openStudio(twoTakes());
  const saveAs = jest.spyOn(files, 'saveAs').mockResolvedValue();
  let mergedOrder;
  answer(`POST ${path}/merge`, () => {
    mergedOrder = labelsOf(stored());
    return Object.assign(episode, { merge: { status: 'running', progress: 0.4 } });
  });
  await setOnline(false);
  await perform('Move Welcome', 'later');
  await press('Merge');
  await screen.findByText(/merging starts once you’re connected/);

  await setOnline(true);
  expect(await screen.findByLabelText('Merge progress')).toHaveAccessibilityValue({ now: 40 });
  expect(mergedOrder).toEqual(['Letters', 'Welcome']);
  episode.merge = MERGED;
  await press('Play the merged episode');
  expect(players.filter(({ playing }) => playing)).toMatchObject([{ uri: MERGED.url }]);
  await press('Save or share MP3');
  expect(saveAs).toHaveBeenCalledWith(MERGED.downloadUrl, 'The last lighthouse.mp3');

  await press('Close');
  await setOnline(false);
  await press('Undo');
  expect(screen.getByText('You’ve edited since the last merge')).toBeOnTheScreen();
});

test('a merge is not called ready when the Studio is reopened while a new take is on its way', async () => {
  const { server, id } = await openDraft();
  server.episode.merge = MERGED;
  server.addSource = (source) => answer(`GET /media/${source.id}`, { status: 'processing' });
  await importFile(id, 'Late.wav');
  await renderPart(<StudioScreen episodeId={id} />);
  expect(await screen.findByText(/since the last merge|is ready/)).toHaveTextContent(/since the last merge/);
});

test('an episode that was begun and deleted on this device does not open to take recordings', async () => {
  signIn();
  const id = newId();
  startDraft({ id, podcastId: newId(), title: 'Gone' });
  setDiscarded(id, true);
  for (const part of ['', '/segments']) answer(`GET /episodes/${id}${part}`, refusal(404, 'not_found'));
  await renderPart(<StudioScreen episodeId={id} />);
  expect(await screen.findByText(/may have been deleted/)).toBeOnTheScreen();
  expect(screen.queryByText('Record') === null).toBe(true);
});

test('a merge that a refused file stopped goes on once that file is sent again', async () => {
  const { server, id } = await openDraft();
  server.verdict = 'processing_failed';
  answer(`POST /episodes/${id}/merge`, () => Object.assign(server.episode, { merge: MERGED }));
  await importFile(id, 'Guest.wav');
  await renderPart(<StudioScreen episodeId={id} />);
  await press('Merge');
  await screen.findByText('Merge again');
  server.verdict = undefined;
  await fireEventAsync.press(screen.getAllByText('Try again').at(-1));
  expect(await screen.findByText('Next: publish')).toBeOnTheScreen();
});

test('an episode that was deleted elsewhere is brought back with the edits made since', async () => {
  const { episode, path } = await openStudio(twoTakes());
  answer(`PUT ${path}/segments`, refusal(404, 'not_found'));
  await perform('Move Welcome', 'later');
  await screen.findByText(/^Deleted elsewhere/);
  const saves = answer(`PUT ${path}/segments`, ({ body }) => ({ ...body, revision: 2 }));
  answer(`POST /podcasts/${episode.podcastId}${path}/restore`, episode);
  await press('Bring back');
  await screen.findByText('Draft · saved');
  expect(labelsOf(saves.mock.lastCall[0].body.segments)).toEqual(['Letters', 'Welcome']);
});

test('a refused merge and a failed one each say why', async () => {
  const { episode, path } = await openStudio(twoTakes());
  answer(`POST ${path}/merge`, refusal(400, 'too_long'));
  await press('Merge');
  await screen.findByText('An episode can be up to 6 hours long.');
  answer(`POST ${path}/merge`, () =>
    Object.assign(episode, { merge: { status: 'failed', reasonCode: 'merge_failed' } }),
  );
  await press('Merge again');
  expect(await screen.findByText(/Nothing is lost/)).toBeOnTheScreen();
});

test('an edit that a full device refused is stored by Try again', async () => {
  await openStudio([aTake('Welcome')]);
  await setOnline(false);
  const write = jest.spyOn(records, 'write').mockRejectedValue(new Error('The disk is full'));
  await press('Edit Welcome');
  await press('Duplicate');
  await press('Done');
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  write.mockRestore();
  await press('Try again');
  expect(await screen.findByText('Saved on this device')).toBeOnTheScreen();
});
