import { resequence, type NewId } from './list';
import { newSegment, type Sound } from './placing';
import { isVoice, sequenceOf, type Arrangement, type Segment } from './segment';

export type Theme = Record<NonNullable<Segment['theme']>, Sound>;

const withoutTheme = (segments: Arrangement) => sequenceOf(segments).filter(({ theme }) => !theme);

/** The halves of a split are still one take. */
const areSeparateTakes = (before: Segment, after: Segment) =>
  isVoice(before) && isVoice(after) && before.sourceUrl !== after.sourceUrl;

/** Adds an intro, a sting between takes and an outro, in place of any earlier theme. */
export function applyTheme(segments: Arrangement, theme: Theme, newId: NewId): Segment[] {
  const part = (name: keyof Theme): Segment => ({ ...newSegment(newId(), theme[name]), theme: name });
  const body = withoutTheme(segments).flatMap((segment, index, all) => {
    const before = all[index - 1];
    return before && areSeparateTakes(before, segment) ? [part('sting'), segment] : segment;
  });
  return resequence(segments, [part('intro'), ...body, part('outro')]);
}

export function removeTheme(segments: Arrangement): Segment[] {
  return resequence(segments, withoutTheme(segments));
}
