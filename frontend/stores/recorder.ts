import type { Clip } from '@/services/sounds/clips';
import { createAccountStore } from './account-store';

/** Clips that the app carries with it, so that the pads work offline. */
export const DEFAULT_PADS = ['applause', 'drum-roll', 'whoosh', 'temple-bell', 'thunder', 'record-scratch'];

interface RecorderChoices {
  /** By position, those that the creator has changed. */
  pads: Record<number, Clip | undefined>;
  microphoneId?: string;
}

export const useRecorderChoices = createAccountStore<RecorderChoices>({ pads: {} }, { name: 'recorder', version: 1 });
