import { formatLength } from '@/components/studio/segment-look';
import { i18n } from '@/locales';
import { slotOfClip, type Clip } from '@/services/sounds/clips';
import type { Entry } from '@/services/sounds/entries';
import { capitalised, categoryName } from '@/services/sounds/words';

const NO_BREAK = '\u00a0';

export const clipLength = (clip: Clip) => formatLength(slotOfClip(clip).endMs);

/** The line under a row's name, for the cut that the row would add. */
export function describeClip(clip: Clip, { shelf }: Entry): string {
  const { instruments = [], bpm, category, kind, cut = 'bed' } = clip;
  const sort = shelf === 'mine' ? i18n.t(`sounds.kinds.${kind}`) : categoryName(category);
  const what = capitalised(instruments.slice(0, 2).join(', ')) || sort;
  const pace = bpm ? i18n.t('sounds.bpm', { bpm: Math.round(bpm) }) : clipLength(clip);
  const figure = cut === 'bed' ? pace : `${i18n.t(`sounds.cuts.${cut}`)} ${clipLength(clip)}`;
  return `${what}${NO_BREAK}· ${figure.replaceAll(' ', NO_BREAK)}`;
}
