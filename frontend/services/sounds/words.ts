import { formatLength } from '@/components/studio/segment-look';
import { i18n } from '@/locales';
import { sounds } from '@/locales/en/sounds';
import { slotOfClip, type Clip } from './clips';
import type { Entry } from './entries';

const isKeyOf = <Names extends object>(names: Names, key: string): key is keyof Names & string =>
  Object.hasOwn(names, key);

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** An operator's pack can bring categories and moods that the app has no words for. */
const asWritten = (word: string) => capitalised(word.replace(/[-_]/g, ' '));

export const categoryName = (category: string) =>
  isKeyOf(sounds.categories, category) ? i18n.t(`sounds.categories.${category}`) : asWritten(category);

export const moodName = (mood: string) =>
  isKeyOf(sounds.moods, mood) ? i18n.t(`sounds.moods.${mood}`) : asWritten(mood);

export const clipLength = (clip: Clip) => formatLength(slotOfClip(clip).endMs);

/** The line under a row's name, for the cut that the row would add. */
export function describeClip(clip: Clip, { shelf }: Entry): string {
  const { instruments = [], bpm, category, kind, cut = 'bed' } = clip;
  const sort = shelf === 'mine' ? i18n.t(`sounds.kinds.${kind}`) : categoryName(category);
  const what = capitalised(instruments.slice(0, 2).join(', ')) || sort;
  if (cut !== 'bed') return `${what} · ${i18n.t(`sounds.cuts.${cut}`)} ${clipLength(clip)}`;
  return `${what} · ${bpm ? i18n.t('sounds.bpm', { bpm: Math.round(bpm) }) : clipLength(clip)}`;
}
