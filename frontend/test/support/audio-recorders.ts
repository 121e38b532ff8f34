import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

const isAndroid = process.env.EXPO_OS === 'android';

/** The phone's side of recording, for tests to set and to look at. */
export const phone = { allowsMicrophone: true, allowsNotifications: true, mode: {}, recorder: undefined };

export const resetPhone = () =>
  Object.assign(phone, { allowsMicrophone: true, allowsNotifications: true, mode: {}, recorder: undefined });

/** Follows expo-audio's Swift and Kotlin sources in what it refuses. */
class AudioRecorder {
  isRecording = false;
  currentTime = 0;
  metering = -160;
  input = 'built-in';
  released = false;
  listeners = new Set();

  constructor(options) {
    this.options = options;
    phone.recorder = this;
  }

  async prepareToRecordAsync() {
    if (isAndroid && phone.mode.allowsBackgroundRecording && !phone.allowsNotifications)
      throw new Error('No notification');
    const root = this.options.directory === 'document' ? Paths.document : Paths.cache;
    const folder = new Directory(root, isAndroid ? 'Audio' : 'ExpoAudio');
    this.file = new File(folder, `recording-${randomUUID()}${this.options.extension}`);
    this.file.create({ intermediates: true });
    this.uri = this.file.uri;
  }

  record() {
    if (!isAndroid && !phone.mode.allowsRecording) throw new Error('Recording is disabled');
    this.isRecording = true;
  }

  pause() {
    if (isAndroid && !this.isRecording) throw new Error('Illegal state');
    this.isRecording = false;
  }

  stop = async () => void (this.isRecording = false);
  release = () => void (this.released = true);
  getStatus = () => ({ isRecording: this.isRecording, metering: this.metering });
  getAvailableInputs = () => [
    { uid: 'built-in', name: 'Phone', type: 'MicrophoneBuiltIn' },
    ...(isAndroid ? [{ uid: 'back', name: 'Phone', type: 'MicrophoneBuiltIn' }] : []),
    { uid: 'headset', name: 'Headset', type: 'BluetoothSCO' },
  ];
  getCurrentInput = async () => ({ uid: this.input });
  setInput = (uid) => void (this.input = uid);

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Lets time pass with sound that peaks at a level. */
  hear(ms, peakDb) {
    if (!this.isRecording) return;
    this.currentTime = (Math.round(this.currentTime * 1000) + ms + 0.001) / 1000;
    this.metering = isAndroid ? peakDb : peakDb - 10;
    this.file.write(new Uint8Array(ms / 10), { append: true });
  }

  report(status) {
    for (const listener of this.listeners) listener(status);
  }
}

export const recording = {
  AudioModule: { AudioRecorder },
  AudioQuality: { MAX: 127 },
  IOSOutputFormat: { LINEARPCM: 'lpcm' },
  requestRecordingPermissionsAsync: async () => ({ granted: phone.allowsMicrophone }),
  requestNotificationPermissionsAsync: async () => ({ granted: phone.allowsNotifications }),
  setAudioModeAsync: async (mode) => void (phone.mode = mode),
};
