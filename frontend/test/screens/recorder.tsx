import { addAtEnd } from '@mynah/core/arrangement/placing';
import { timelineOf } from '@mynah/core/arrangement/timeline';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { Recorder } from '@/components/recorder/Recorder';
import { takeAudioFocus } from '@/services/audio-focus';
import { destinationOf } from '@/services/drafts/arrivals';
import { editDraft, newId } from '@/services/drafts/editing';
import { whenOnServer } from '@/services/drafts/sync';
import { currentWorkspace, draftOf } from '@/services/drafts/workspace';
import { LiveTake } from '@/services/recorder/live-take';
import { recorder } from '@/services/recorder/recorder';
import { BUNDLED_CLIPS } from '@/services/sounds/clips';
import { addTheme, themeClipsOf } from '@/services/sounds/theme';
import { useToast } from '@/stores/toast';
import { segmentOf, sourceWith } from '../../../core/test/support';
import { soundingPlayers } from '../support/audio-players';
import { phone, resetPhone } from '../support/audio-recorders';
import { inTime, press } from '../support/actions';
import { offerFile, openDraft, restart } from '../support/drafts';
import { renderPart } from '../support/render';

beforeEach(resetPhone);

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const hear = (ms, peakDb) =>
  act(async () => {
    for (let heard = 0; heard < ms; heard += 100) {
      phone.recorder.hear(100, peakDb);
      await jest.advanceTimersByTimeAsync(100);
    }
  });

function Opened(props) {
  const [visible, setVisible] = useState(true);
  return <Recorder {...props} visible={visible} onClose={() => setVisible(false)} />;
}

async function startRecording(id, props = {}) {
  await renderPart(<Opened episodeId={id} {...props} />);
  await press('Start now');
  await screen.findByText('Recording');
}

const closed = () => waitFor(() => expect(screen.queryByText('New take') === null).toBe(true));

test('a take is counted in, metered, marked, redone and paused, and lands with its pad', async () => {
  const { id } = await openDraft();
  await renderPart(<Opened episodeId={id} />);
  await press(/^Microphone/);
  await press('Headset', 'radio');
  await press('Record');
  await pass(2900);
  expect(phone.recorder.isRecording).toBe(false);
  await pass(200);
  expect(phone.recorder).toMatchObject({ isRecording: true, input: 'headset', options: { directory: 'document' } });
  expect(phone.recorder.options.outputFormat).toBe(Platform.OS === 'ios' ? 'lpcm' : 'aac_adts');
  expect(phone.mode.allowsBackgroundRecording).toBe(true);
  expect(takeAudioFocus()).toBe(false);

  await hear(1000, -55);
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ text: 'Too quiet' });
  await hear(2000, -12);
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ text: 'Good level' });
  await press('Mark');
  await press('Applause');
  await hear(1000, -55);
  await hear(1000, 0);
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ text: 'Too loud' });
  await hear(800, -55);
  // The tap itself is heard, and is no sentence.
  await hear(200, -12);
  await press('Redo last sentence');
  await press('Pause');
  await hear(1000, -12);
  await press('Resume');
  await hear(2000, -12);
  expect(screen.getByRole('timer')).toHaveTextContent('0:05');
  await press('Stop');
  await closed();

  expect(draftOf(id).segments).toMatchObject([
    { label: 'Take 1', kind: 'recording', trimEndMs: 8000, marks: [3000], cuts: [{ startMs: 3850, endMs: 6000 }] },
    { clipId: 'applause', under: { atMs: 3000 } },
  ]);
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(phone).toMatchObject({ recorder: { released: true }, mode: { allowsRecording: false } });
  expect(takeAudioFocus()).toBe(true);
});

test('a take goes in at the playhead, and in a themed episode after a sting', async () => {
  const { id } = await openDraft();
  const source = sourceWith([[10, -20]]);
  editDraft(id, (segments) => addAtEnd(segments, segmentOf(source, { label: 'Take 1' }), newId), { sources: [source] });
  addTheme(id, themeClipsOf(BUNDLED_CLIPS, BUNDLED_CLIPS.find(({ cut }) => cut === 'sting').piece));
  for (const atMs of [undefined, draftOf(id).segments[0].trimEndMs + 4000]) {
    await startRecording(id, { atMs });
    await hear(1500, -12);
    await press('Close');
    await closed();
    await screen.unmountAsync();
  }
  const cards = draftOf(id).segments.map(({ theme, label }) => theme ?? label);
  expect(cards).toEqual(['intro', 'Take 1', 'Take 3', 'Take 1', 'sting', 'Take 2', 'outro']);
});

test('a double tap on Start now does not stop the take', async () => {
  const { id } = await openDraft();
  await startRecording(id);
  await press('Stop');
  await hear(1500, -12);
  await press('Stop');
  await closed();
  expect(draftOf(id).segments).toMatchObject([{ trimEndMs: 1500 }]);
});

test('through a call, a muted microphone and a failure, the screen tells the truth and the take is kept', async () => {
  const { id } = await openDraft();
  await startRecording(id);
  await hear(2000, -12);
  phone.recorder.pause();
  await pass(200);
  expect(screen.getByText(/Something else took the microphone/)).toBeOnTheScreen();
  expect(screen.queryByText('Recording')).toBeNull();
  phone.recorder.record();
  await pass(200);
  expect(phone.recorder.isRecording).toBe(false);

  await press('Resume');
  await hear(2000, -160);
  // The app is too busy to look at the meter for a second.
  phone.recorder.hear(1000, -160);
  await pass(100);
  expect(screen.getByText('No sound')).toBeOnTheScreen();
  await act(async () => phone.recorder.report({ isFinished: true, hasError: true }));
  await screen.findByText('The microphone stopped or was disconnected. Your take is kept up to that moment.');
  expect(draftOf(id).segments).toMatchObject([{ trimEndMs: 5000 }]);
});

test('a recorder that fails to pause ends the take, and one that the meter missed is kept too', async () => {
  const { id } = await openDraft();
  await startRecording(id);
  await hear(1500, -12);
  phone.recorder.pause = () => {
    throw new Error('Illegal state');
  };
  await press('Pause');
  await screen.findByText(/Your take is kept/);
  await screen.unmountAsync();

  await startRecording(id);
  phone.recorder.file.write(new Uint8Array(100_000));
  await act(async () => phone.recorder.report({ isFinished: true }));
  await closed();
  expect(draftOf(id).segments).toMatchObject([{ label: 'Take 1' }, { label: 'Take 2' }]);
});

test('Redo spares what the meter missed, and a pad after it is heard though the take ends there', async () => {
  const { id } = await openDraft();
  await startRecording(id);
  phone.recorder.hear(60_000, -12);
  await pass(100);
  await hear(1500, -12);
  await press('Pause');
  await press('Redo last sentence');
  await press('Applause');
  await press('Stop');
  await closed();
  const { sequence, layers } = timelineOf(draftOf(id).segments);
  expect([sequence[0].endMs, layers[0]?.startMs]).toEqual([59_850, 59_849]);
});

test('an effect for a pad can be heard before a take, and is only named during one', async () => {
  await renderPart(<Opened episodeId={(await openDraft()).id} />);
  await press('Change');
  await press('Change Whoosh');
  await press('Hear Applause');
  await waitFor(() => expect(soundingPlayers()).toHaveLength(1));
  await press('Choose Applause');
  await press('Record');
  await pass(3100);
  expect([phone.recorder.isRecording, soundingPlayers()]).toEqual([true, []]);

  await press('Change');
  await press('Change Thunder');
  expect(screen.queryByLabelText('Hear Applause')).toBeNull();
  await press('Choose Applause');
  expect(screen.getAllByLabelText('Applause')).toHaveLength(3);
  expect(phone.recorder.isRecording).toBe(true);
});

test('a full disk ends the take while there is room to keep it, and an empty file is no take', async () => {
  const { id } = await openDraft();
  await startRecording(id);
  await hear(1500, -12);
  phone.recorder.file.write('');
  await press('Stop');
  await screen.findByText('Nothing was recorded. Check your microphone and try again.');
  expect(draftOf(id).segments).toEqual([]);
  await screen.unmountAsync();

  await startRecording(id);
  const space = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(null);
  await pass(5100);
  expect(screen.getByText('Recording')).toBeOnTheScreen();
  space.mockReturnValue(1_000_000);
  await hear(5100, -12);
  space.mockRestore();
  await screen.findByText(/out of space. Your take is kept/);
  expect(draftOf(id).segments).toHaveLength(1);
});

test('without permission it explains, leads to Settings, and still imports', async () => {
  const { id } = await openDraft();
  phone.allowsMicrophone = false;
  await renderPart(<Opened episodeId={id} />);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  offerFile('Interview.mp3');
  await press('Import a file');
  await closed();
  expect(draftOf(id).segments).toMatchObject([{ label: 'Interview', kind: 'upload' }]);
});

if (Platform.OS === 'android') {
  /** The meter shows a second of speech, 20 of dead silence while the timers stand still, and another of speech. */
  async function recordThroughSilence(trueLufs) {
    const watch = jest.spyOn(File.prototype, 'watch');
    const { server, id } = await openDraft();
    server.parts = [
      [1, -20],
      [20, trueLufs],
      [1, -20],
    ];
    await startRecording(id);
    await hear(1000, -12);
    const [onGrowth] = watch.mock.lastCall;
    const { currentState } = AppState;
    AppState.currentState = 'background';
    // This also sets the clock back.
    jest.clearAllTimers();
    jest.advanceTimersByTime(60_000);
    await act(async () => {
      for (const peakDb of [...Array(200).fill(-160), ...Array(10).fill(-12)]) {
        phone.recorder.hear(100, peakDb);
        jest.advanceTimersByTime(100);
        onGrowth();
      }
    });
    AppState.currentState = currentState;
    expect(screen.getByText(/0:18 of silence was cut. To put it back/)).toBeOnTheScreen();
    await press('Stop');
    await closed();
    await inTime(whenOnServer(id));
    return { server, id };
  }

  test('a call is cut out of the take, and the creator is told and can undo that', async () => {
    const { server, id } = await recordThroughSilence(-110);
    expect(server.segments).toMatchObject([{ trimEndMs: 22_000, cuts: [{ startMs: 1900, endMs: 20_000 }] }]);
    await press('Undo');
    expect(draftOf(id).segments).toMatchObject([{ trimEndMs: 22_000, cuts: [] }]);
  });

  test('a whisper that a failed meter showed as silence is put back before it can be merged', async () => {
    const { server } = await recordThroughSilence(-65);
    expect(server.segments).toMatchObject([{ trimEndMs: 22_000, cuts: [] }]);
  });

  const fail = () => {
    throw new Error('No watcher');
  };
  test.each([
    ['start', fail],
    ['stop', () => ({ remove: fail })],
  ])('a watcher that fails to %s costs no take, and the microphone is given back', async (_, watch) => {
    jest.spyOn(File.prototype, 'watch').mockImplementationOnce(watch);
    const { id } = await openDraft();
    await startRecording(id);
    await hear(1500, -12);
    await press('Stop');
    await closed();
    expect(draftOf(id).segments).toMatchObject([{ trimEndMs: 1500 }]);
    expect(phone.recorder).toMatchObject({ isRecording: false, released: true });
  });

  test('microphones are told apart, and a Bluetooth headset is given back', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    await renderPart(<Opened episodeId={(await openDraft()).id} />);
    await press('Microphone: Automatic');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.getByRole('radio', { name: 'This phone' })).toBeOnTheScreen();
    await press('Headset', 'radio');
    await screen.findByLabelText('Microphone: Headset');
    await press('Close');
    await waitFor(() => expect(phone.recorder).toMatchObject({ released: true, input: 'built-in' }));
    version.mockRestore();
  });

  test('with notifications refused, Android 13 still records, and says that locking pauses it', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    phone.allowsNotifications = false;
    await startRecording((await openDraft()).id);
    version.mockRestore();
    expect(screen.getByText(/pauses while the screen is locked/)).toBeOnTheScreen();
  });
}

test('after a killed app the take is back with its marks, and with what was said behind the lock screen', async () => {
  jest.useRealTimers();
  const { server, id } = await openDraft();
  const capture = await recorder.open({ onStep() {}, onEnded() {} });
  const arrival = {
    id: newId(),
    kind: 'recording',
    label: 'Take 1',
    path: capture.path,
    ...destinationOf(draftOf(id)),
  };
  const take = new LiveTake(currentWorkspace(), arrival, () => {});
  capture.record();
  take.advanceTo(1000, { lufs: -20, peak: 0.3 });
  take.mark();
  take.advanceTo(2000, { lufs: -20, peak: 0.3 });
  phone.recorder.hear(60_000, -12);
  await capture.close();

  await restart(id);
  expect(useToast.getState().shown.message).toBe('“Take 1” was interrupted. It is safe in “The last lighthouse”.');
  await restart(id);
  await whenOnServer(id);
  expect(server.segments).toMatchObject([{ label: 'Take 1', marks: [1000], trimEndMs: 60_000 }]);
  expect(new File(Paths.document, capture.path).exists).toBe(true);
});
