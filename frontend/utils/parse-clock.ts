import { plainTyping } from '@mynah/core/text';

const CLOCK = /^(\d+(?::[0-5]?\d){0,2})?(?:[.,\u066b](\d*))?s?$/;

/** Reads a typed position in audio, such as 5, 0:05, 1:02:03.5 or 12,5, as milliseconds. */
export function parseClock(text: string): number | undefined {
  const [, whole = '', fraction = ''] = CLOCK.exec(plainTyping(text).replaceAll(' ', '')) ?? [];
  if (!whole && !fraction) return undefined;
  const seconds = whole.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return Math.round((seconds + Number(`0.${fraction}`)) * 1000);
}
