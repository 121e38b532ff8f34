import { LEVEL_STEP_MS, powerToLufs } from '@mynah/core/audio/loudness';
import { ChannelMeter } from '@mynah/core/audio/meter';
import { sum } from '@mynah/core/numbers';
import { randomUUID } from 'expo-crypto';
import { DeviceError } from '../device/device-error';
import type { Reading } from '../drafts/readings';
import { appendPiece } from '../files/pieces';
import { SILENCE, type Capture, type CaptureOptions, type Recorder } from './capture';

/** What a killed tab can lose. */
const SLICE_MS = 1000;
const BITS_PER_SECOND = 128_000;
const ANALYSED_SAMPLES = 16_384;

/** These are made for calls, and make a voice pump and gargle. */
const UNPROCESSED = { echoCancellation: false, autoGainControl: false, noiseSuppression: false };

function toDeviceError(error: unknown) {
  const name = error instanceof DOMException && error.name;
  if (name === 'NotAllowedError' || name === 'SecurityError') return new DeviceError('microphone_denied', error);
  return new DeviceError(name === 'NotFoundError' ? 'microphone_missing' : 'microphone_busy', error);
}

async function listMicrophones() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(({ kind }) => kind === 'audioinput')
    .map(({ deviceId, label }) => ({ id: deviceId, name: label }));
}

function meterOn(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: ANALYSED_SAMPLES });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(ANALYSED_SAMPLES);
  const lastStep = samples.subarray(-Math.round((context.sampleRate * LEVEL_STEP_MS) / 1000));
  return {
    read(): Reading {
      analyser.getFloatTimeDomainData(samples);
      const { energies, peaks } = new ChannelMeter().read(lastStep);
      const inBothEars = (2 * sum(energies)) / lastStep.length;
      return { lufs: Math.max(powerToLufs(inBothEars), SILENCE.lufs), peak: Math.max(...peaks) };
    },
    wake: () => void context.resume(),
    close: () => context.close(),
  };
}

function captureFrom(stream: MediaStream, { onStep, onEnded }: CaptureOptions) {
  // Older Safari writes only MP4, in fragments, which like WebM can be read up to wherever it ends.
  const isWebm = MediaRecorder.isTypeSupported('audio/webm;codecs=opus');
  const mimeType = isWebm ? 'audio/webm;codecs=opus' : 'audio/mp4';
  const path = `takes/${randomUUID()}.${isWebm ? 'webm' : 'm4a'}`;
  const media = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: BITS_PER_SECOND });
  const meter = meterOn(stream);
  let stopped: Promise<unknown> | undefined;
  let written = Promise.resolve();
  let recordedMs = 0;
  let since: number | undefined;
  const positionMs = () => recordedMs + (since === undefined ? 0 : performance.now() - since);

  media.ondataavailable = ({ data }) => {
    // Once a slice fails, none after it is written: the file ends there, instead of having a hole.
    written = written.then(() => appendPiece(path, data));
    written.catch((error) => onEnded(new DeviceError('storage_full', error)));
  };
  const lose = () => onEnded(new DeviceError('microphone_lost'));
  media.onerror = lose;
  const [track] = stream.getAudioTracks() as [MediaStreamTrack];
  track.onended = lose;
  // For a call, a phone's browser mutes the track and stops the meter, which would go on showing its last reading.
  track.onunmute = meter.wake;
  const stepper = setInterval(onStep, LEVEL_STEP_MS);

  return {
    path,
    record() {
      meter.wake();
      if (stopped) media.resume();
      else media.start(SLICE_MS);
      stopped ??= new Promise((resolve) => (media.onstop = resolve));
      since ??= performance.now();
    },
    pause() {
      if (media.state !== 'recording') return lose();
      media.requestData();
      media.pause();
      [recordedMs, since] = [positionMs(), undefined];
    },
    status: () => ({
      isRecording: media.state === 'recording',
      positionMs: positionMs(),
      reading: track.muted ? SILENCE : meter.read(),
    }),
    async close() {
      clearInterval(stepper);
      media.stop();
      await stopped;
      track.stop();
      await Promise.allSettled([written, meter.close()]);
    },
  } satisfies Partial<Capture>;
}

export const recorder: Recorder = {
  async open(options) {
    let stream: MediaStream | undefined;
    try {
      const chosen = (await listMicrophones()).find(({ id }) => id === options.microphoneId);
      stream = await navigator.mediaDevices.getUserMedia({
        audio: { ...UNPROCESSED, deviceId: chosen && { exact: chosen.id } },
      });
      // Asks the browser not to clear the takes when its disk runs low.
      void navigator.storage.persist();
      const microphoneId = stream.getAudioTracks()[0]?.getSettings().deviceId;
      return {
        microphones: await listMicrophones(),
        microphoneId,
        goesOnUnseen: true,
        ...captureFrom(stream, options),
      };
    } catch (error) {
      for (const track of stream?.getTracks() ?? []) track.stop();
      throw toDeviceError(error);
    }
  },
};
