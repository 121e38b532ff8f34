/** The sleep timer counts down on the deck's reports, because Android runs no timers while the screen is off. */
import { clamp } from '@mynah/core/numbers';

export const SLEEP_MINUTES = [5, 15, 30, 60];

const FADE_MS = 10_000;

export type Sleep = { setting: number; leftMs: number } | { setting: 'episode' };

/** Minutes, or the end of the episode. */
export type SleepSetting = Sleep['setting'] | 'off';

export function sleepFor(setting: SleepSetting): Sleep | undefined {
  if (setting === 'off') return undefined;
  return setting === 'episode' ? { setting } : { setting, leftMs: setting * 60_000 };
}

export const countDown = (sleep: Sleep | undefined, elapsedMs: number) =>
  sleep && sleep.setting !== 'episode' ? { ...sleep, leftMs: sleep.leftMs - elapsedMs } : sleep;

export const hasRunOut = (sleep: Sleep | undefined) => !!sleep && sleep.setting !== 'episode' && sleep.leftMs <= 0;

export function volumeBefore(sleep: Sleep | undefined, episodeEndsInMs: number) {
  if (!sleep) return 1;
  return clamp((sleep.setting === 'episode' ? episodeEndsInMs : sleep.leftMs) / FADE_MS, 0, 1);
}
