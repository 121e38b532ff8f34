import type { Clip } from '@mynah/core/api/library';

export interface BundledSound {
  clip: Omit<Clip, 'url'>;
  /** The MP3 as Metro gives it, for `Asset.fromModule`. */
  asset: number | string;
}

export const BUNDLED_SOUNDS: readonly BundledSound[];
