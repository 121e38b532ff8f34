import { chaptersOf } from '@mynah/core/arrangement/chapters';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { StudioScreen } from '@/components/studio/StudioScreen';
import { parseClock } from '@/utils/parse-clock';
import { inOrder } from '../../../core/test/support';
import { fill, press } from '../support/actions';
import { importFile, openDraft } from '../support/drafts';
import { renderPart, setOnline } from '../support/render';
import { aSound, aTake, openStudio, perform, typeTime } from '../support/studio';

test.each([
  ['5', 5000],
  ['90', 90_000],
  ['0:05', 5000],
  [' 1:02:03.5 ', 3_723_500],
  ['75:00', 4_500_000],
  ['12,25', 12_250],
  ['.5', 500],
  ['5 s', 5000],
  ['१:०५', 65_000],
  ['௧௨.௫', 12_500],
  ['১：৩০', 90_000],
  ...['', '.', '-5', '1:75', '1:2:3:4', '1.2.3', '1e3', 'soon'].map((text) => [text, undefined]),
])('the typed time "%s" is %s ms', (text, ms) => expect(parseClock(text)).toBe(ms));

test('a crop is typed and nudged, a bad one is explained, and Done keeps what was being typed', async () => {
  const { segments } = await openStudio([aTake('Welcome')]);
  await press('Edit Welcome');
  await typeTime('Start', '५');
  await press('Start: a little more');
  for (const [text, message] of [
    ['soon', /^Type a time such as/],
    ['4', 'The end must come after the start.'],
    ['5.5', 'Keep at least 1 second.'],
    ['1:00', 'That is past the end, which is at 0:30.0.'],
  ]) {
    await typeTime('End', text);
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  await fill('End', '20');
  await press('Done');
  expect(segments()).toMatchObject([{ trimStartMs: 5100, trimEndMs: 20_000 }]);
});

test('an end that is being typed stays when the server corrects the length of the file', async () => {
  const { server, id } = await openDraft();
  server.parts = [[30, -20]];
  await setOnline(false);
  await importFile(id, 'Guest.wav');
  await renderPart(<StudioScreen episodeId={id} />);
  await press('Edit Guest');
  await fill('End', '20');
  await setOnline(true);
  await screen.findByText('Keeps 0:30 of 0:30');
  await fireEventAsync(screen.getByLabelText('End'), 'submitEditing');
  expect(screen.getByText('Keeps 0:20 of 0:30')).toBeOnTheScreen();
});

test('a take is cut, cleaned up, named, and split at a mark', async () => {
  const { segments } = await openStudio([aTake('Take 1', { marks: [15_000] })]);
  await press('Edit Take 1');
  await press('Split');
  expect(screen.getByText(/^First tap the waveform/)).toBeOnTheScreen();

  await press('Cut out');
  await typeTime('Cut to', '2');
  expect(screen.getByLabelText('Done')).toBeDisabled();
  await press('Cut out 0:02.0');
  expect(screen.getByText('Keeps 0:28 of 0:30')).toBeOnTheScreen();
  await press('Put back 0:00.0 – 0:02.0');
  expect(screen.getByText('2 long pauses · saves 0:04')).toBeOnTheScreen();
  await press('Shorten pauses', 'switch');
  expect(screen.getByText('Keeps 0:26 of 0:30')).toBeOnTheScreen();
  await press('Even out voices', 'switch');
  await perform('Volume', 'decrement');

  await press('Rename Take 1');
  await fill('Chapter name', 'Welcome');
  await press('Save');
  await press('Go to the mark at 0:15');
  await press('Split');
  await press('Move later');
  expect(segments()).toMatchObject([{ trimStartMs: 15_000 }, { trimEndMs: 15_000, volume: 0.95, evenVoices: true }]);
  expect(chaptersOf(segments())).toMatchObject([{ title: 'Welcome', startMs: 0 }]);
});

test('a layer whose word is cropped away says so, and is moved by a time on its host’s card', async () => {
  const host = aTake('Welcome', { trimStartMs: 5000 });
  const { segments } = await openStudio([host, aSound('Bleep', { under: { segmentId: host.id, atMs: 2000 } })]);
  expect(screen.getByText('Bleep · not heard')).toBeOnTheScreen();
  await press('Edit Bleep');
  await typeTime('Plays at', '3');
  await typeTime('Lasts', '1,5');
  expect(segments()[1].trimEndMs).toBe(1500);
  await press('Mute the voice', 'switch');
  await typeTime('Lasts', '0.3');
  await fireEventAsync(screen.getByLabelText('Done'), 'requestClose');
  expect(screen.queryByLabelText('Done')).toBeNull();
  expect(screen.getByText('Bleep · 0:03')).toBeOnTheScreen();
  expect(segments()[1]).toMatchObject({ trimEndMs: 4000, under: { atMs: 8000, mute: true, maxMs: 300 } });
});

test('zoomed in, a layer shows for as long as any of it is in view', async () => {
  const host = aTake('Welcome', { marks: [15_000] });
  const layer = (name, atMs) => aSound(name, { under: { segmentId: host.id, atMs } });
  await openStudio([host, layer('Knock', 1000), layer('Thunder', 10_000)]);
  await press('Edit Welcome');
  await press('Go to the mark at 0:15');
  await press('Zoom');
  expect(screen.getByLabelText('Thunder')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Knock')).toBeNull();
});

test('an import is marked as music, put under one take, and ended early', async () => {
  const [song, welcome, letters] = inOrder(aSound('Song', { kind: 'upload' }), aTake('Welcome'), aTake('Letters'));
  const { segments } = await openStudio([song, welcome, letters]);
  await press('Edit Song');
  await press('Music', 'radio');
  await press(/^Put it under my voice/);
  await press('The whole episode', 'switch');
  await press('Letters', 'switch');
  expect(screen.getByLabelText('Welcome')).toBeDisabled();
  await press('End early', 'switch');
  await typeTime('Stop after', '0:12');
  await press('Done');
  expect(screen.getByText('Song plays under this')).toBeOnTheScreen();
  expect(segments().at(-1).bed).toEqual({ segmentIds: [welcome.id], maxMs: 12_000 });
});
