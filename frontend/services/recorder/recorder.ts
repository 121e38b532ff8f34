import { dbToGain, SAMPLE_RATE } from '@mynah/core/audio/loudness';
import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { DeviceError } from '../device/device-error';
import type { Reading } from '../drafts/readings';
import { SILENCE, type Capture, type CaptureOptions, type Recorder } from './capture';
import { chooseInput, releaseInput } from './inputs';
import { everyStep } from './steps';

/** An M4A is unreadable until it is finished. ADTS and PCM in CAF can be read up to wherever a killed app left them. */
const FORMAT = {
  directory: 'document',
  isMeteringEnabled: true,
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  bitRate: 128_000,
  ...Platform.select<RecordingOptions['ios' | 'android']>({
    ios: {
      extension: '.caf',
      outputFormat: IOSOutputFormat.LINEARPCM,
      audioQuality: AudioQuality.MAX,
      linearPCMBitDepth: 16,
      linearPCMIsBigEndian: false,
      linearPCMIsFloat: false,
    },
    android: { extension: '.aac', outputFormat: 'aac_adts', audioEncoder: 'aac' },
  }),
} satisfies Partial<RecordingOptions>;

const PLAYBACK = { playsInSilentMode: true, interruptionMode: 'doNotMix' } as const;

/** Recording ends while there is still room to store the draft. */
const SPARE_BYTES = 20 * 1024 * 1024;
const STEPS_PER_DISK_CHECK = 50;

/** How far the peaks of speech stand above its average power. */
const SPEECH_CREST_DB = 10;
/** One channel heard in both ears. */
const POWER_TO_LUFS_DB = 2.3;

/** iOS reports average power, and Android the peak. */
function toReading(meteringDb = -Infinity): Reading {
  if (meteringDb <= SILENCE.lufs) return SILENCE;
  const powerDb = Platform.OS === 'ios' ? meteringDb : meteringDb - SPEECH_CREST_DB;
  return { lufs: powerDb + POWER_TO_LUFS_DB, peak: Math.min(1, dbToGain(powerDb + SPEECH_CREST_DB)) };
}

/** Whatever its type says, iOS gives null where it cannot tell. */
const isDiskFull = () => ((Paths.availableDiskSpace as number | null) ?? Infinity) < SPARE_BYTES;

async function letGo(native: AudioRecorder | undefined) {
  native?.release();
  await setAudioModeAsync({ ...PLAYBACK, allowsRecording: false, allowsBackgroundRecording: false });
}

function control(native: AudioRecorder, { onStep, onEnded }: CaptureOptions) {
  let isWanted = false;
  let positionMs = 0;
  let steps = 0;
  const stopStepping = everyStep(native.uri!, () => {
    onStep();
    if (++steps % STEPS_PER_DISK_CHECK === 0 && isDiskFull()) onEnded(new DeviceError('storage_full'));
  });
  const endWatch = native.addListener('recordingStatusUpdate', ({ isFinished, hasError, mediaServicesDidReset }) => {
    if (isFinished) onEnded(hasError || mediaServicesDidReset ? new DeviceError('microphone_lost') : undefined);
  });
  return {
    record() {
      native.record();
      isWanted = true;
    },
    pause() {
      isWanted = false;
      // Android throws if it is paused already. After a call iOS has stopped, but resumes only what was paused.
      if (native.getStatus().isRecording) native.pause();
    },
    status() {
      // When a call ends, expo-audio starts every recorder on iOS, also one that the creator had paused.
      if (!isWanted && native.isRecording) native.pause();
      positionMs = Math.max(positionMs, native.currentTime * 1000 || 0);
      const { isRecording } = native;
      return { isRecording, positionMs, reading: isRecording ? toReading(native.getStatus().metering) : SILENCE };
    },
    async close() {
      endWatch.remove();
      await Promise.allSettled([stopStepping(), native.stop().finally(() => releaseInput(native))]);
      await letGo(native);
    },
  } satisfies Partial<Capture>;
}

export const recorder: Recorder = {
  async open(options) {
    if (!(await requestRecordingPermissionsAsync()).granted) throw new DeviceError('microphone_denied');
    if (isDiskFull()) throw new DeviceError('storage_full');
    // From Android 13, recording in the background has to show a notification, and does not start if it may not.
    const needsNotification = Platform.OS === 'android' && Platform.Version >= 33;
    const goesOnUnseen = !needsNotification || (await requestNotificationPermissionsAsync()).granted;
    let native: AudioRecorder | undefined;
    try {
      await setAudioModeAsync({ ...PLAYBACK, allowsRecording: true, allowsBackgroundRecording: goesOnUnseen });
      native = new AudioModule.AudioRecorder(FORMAT);
      await native.prepareToRecordAsync();
      const path = native.uri!.split('/').slice(-2).join('/');
      return { path, goesOnUnseen, ...(await chooseInput(native, options.microphoneId)), ...control(native, options) };
    } catch (error) {
      await Promise.allSettled([letGo(native)]);
      throw new DeviceError('microphone_busy', error);
    }
  },
};
