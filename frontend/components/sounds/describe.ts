import { formatLength } from '@/components/studio/segment-look';
import { i18n } from '@/locales';
import { slotOfClip, type Clip } from '@/services/sounds/clips';
import type { Entry } from '@/services/sounds/entries';
import { capitalised, categoryName } from '@/services/sounds/words';

export const clipLength = (clip: Clip) => formatLength(slotOfClip(clip).endMs);

/** The line under a row's name, for the cut that the row would add. */
export function describeClip(clip: Clip, { shelf }: Entry): string {
  const { instruments = [], bpm, category, kind, cut = 'bed' } = clip;
  const sort = shelf === 'mine' ? i18n.t(`sounds.kinds.${kind}`) : categoryName(category);
  const what = capitalised(instruments.slice(0, 2).join(', ')) || sort;
  if (cut !== 'bed') return `${what} · ${i18n.t(`sounds.cuts.${cut}`)} ${clipLength(clip)}`;
  return `${what} · ${bpm ? i18n.t('sounds.bpm', { bpm: Math.round(bpm) }) : clipLength(clip)}`;
}
