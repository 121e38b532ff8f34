import type { Reading } from '../drafts/readings';

interface Microphone {
  id: string;
  name: string;
}

/** An open microphone, which writes one file to lasting storage as it records. */
export interface Capture {
  /** In the app's files. */
  path: string;
  microphones: Microphone[];
  microphoneId: string | undefined;
  /** False where it pauses once the screen is locked or the app is left. */
  goesOnUnseen: boolean;
  /** Starts, or resumes. */
  record: () => void;
  pause: () => void;
  /** What is true now. The system can pause a recording, as it does for a call. */
  status: () => { isRecording: boolean; positionMs: number; reading: Reading };
  /** Finishes the file and lets go of the microphone. */
  close: () => Promise<void>;
}

export interface CaptureOptions {
  /** Used if it is connected. */
  microphoneId?: string;
  /** It is time to look at `status`. Called once per step of the meter, as far as the system lets it be. */
  onStep: () => void;
  /** It cannot go on. With no cause, the user stopped it from outside the app. */
  onEnded: (cause?: Error) => void;
}

export interface Recorder {
  /** Asks for permission if need be. Rejects with a `DeviceError`. */
  open: (options: CaptureOptions) => Promise<Capture>;
}

export const SILENCE: Reading = { lufs: -110, peak: 0 };

/** Of steps that the meter missed. They count as speech, so that nothing cuts them before the server has measured them. */
export const UNSEEN: Reading = { lufs: -23, peak: 0.2 };
