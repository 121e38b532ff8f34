import { sourceOfClip } from '@mynah/core/api/library';
import type { Sound } from '@mynah/core/arrangement/placing';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { applyTheme, type Theme } from '@mynah/core/arrangement/theme';
import { editDraft, newId } from '../drafts/editing';
import { addSource } from '../drafts/sources';
import { BUNDLED_CLIPS, servedClips, soundOfClip, type Clip } from './clips';

export type ThemeClips = Record<keyof Theme, Clip>;

/** A piece can be a theme when it has all three cuts. */
export function themeClipsOf(clips: readonly Clip[], piece: string | null | undefined): ThemeClips | undefined {
  const [intro, sting, outro] = ['intro', 'sting', 'outro'].map((cut) =>
    clips.find((clip) => piece && clip.piece === piece && clip.cut === cut),
  );
  return intro && sting && outro && { intro, sting, outro };
}

/** The piece that both opens and closes an episode. */
export function themePieceOf(segments: Arrangement, clips: readonly Clip[]): string | undefined {
  const [opening, closing] = ['intro', 'outro'].map((part) => {
    const clipId = segments.find(({ theme }) => theme === part)?.clipId;
    return clips.find(({ id }) => id === clipId)?.piece;
  });
  return opening === closing ? opening : undefined;
}

/** One edit, so one undo takes it all away. */
export function addTheme(episodeId: string, { intro, sting, outro }: ThemeClips): boolean {
  const theme = { intro: soundOfClip(intro), sting: soundOfClip(sting), outro: soundOfClip(outro) };
  const sources = [intro, sting, outro].map(sourceOfClip);
  return editDraft(episodeId, (segments) => applyTheme(segments, theme, newId), { sources });
}

/** The sting of an episode's theme, with its source registered, for `addAtEnd`. */
export function stingOf(segments: Arrangement): Sound | undefined {
  const clips = [...servedClips(), ...BUNDLED_CLIPS];
  const sting = themeClipsOf(clips, themePieceOf(segments, clips))?.sting;
  if (sting) addSource(sourceOfClip(sting));
  return sting && soundOfClip(sting);
}
