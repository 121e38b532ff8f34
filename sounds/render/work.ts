import type { PackClip } from '@mynah/core/library/pack';
import type { Stereo } from './dsp/stereo';

export interface Description {
  name: string;
  tags: string[];
  /** Ships inside the app, for use with no network. */
  bundled?: boolean;
}

/** Finished audio, with what its own source knows of it. The rest follows from where the file lies. */
export interface Master {
  audio: Stereo;
  details: Partial<Pick<PackClip, 'loop' | 'mutesVoice' | 'cut' | 'moods' | 'instruments' | 'bpm' | 'barMs'>>;
}

/** What each file under music/, effects/ and ambience/ exports. */
export interface Work extends Description {
  render(): Master[];
  /** Faults that can be found without rendering. */
  proofread?(): string[];
}
