import { BUNDLED_SOUNDS } from '@mynah/bundled-sounds';
import { sourceOfClip, type Clip as ServedClip } from '@mynah/core/api/library';
import { newSegment, type Sound } from '@mynah/core/arrangement/placing';
import { timelineOf } from '@mynah/core/arrangement/timeline';
import { perObject } from '@mynah/core/memo';
import { queryOptions } from '@tanstack/react-query';
import { i18n } from '@/locales';
import { libraryApi } from '../api/library';
import { queryClient } from '../query-client';

/** A clip of the library, of the app's own bundle or of "Mine". Its audio is found by its `sourceId`. */
export type Clip = Omit<ServedClip, 'url'>;

export const BUNDLED_CLIPS: readonly Clip[] = BUNDLED_SOUNDS.map(({ clip }) => clip);

export const isBundled = ({ id }: Clip) => BUNDLED_CLIPS.some((clip) => clip.id === id);

export const libraryQuery = queryOptions({ queryKey: ['library'], queryFn: libraryApi.clips });

/** The library as it was last seen, which may be in an earlier run of the app. */
export const servedClips = () => queryClient.getQueryData(libraryQuery.queryKey) ?? [];

/** A bed goes by its piece's name, and the shorter cuts say which they are. */
export const labelOfClip = ({ name, cut }: Clip) =>
  cut && cut !== 'bed' ? i18n.t('sounds.cutOf', { name, cut: i18n.t(`sounds.cuts.${cut}`) }) : name;

export const soundOfClip = (clip: Clip): Sound => ({
  source: sourceOfClip(clip),
  kind: clip.kind,
  clipId: clip.id,
  label: labelOfClip(clip),
  part: clip.part,
});

/** How a clip plays by itself. That of a creator's own may be a part of its audio. */
export const slotOfClip = perObject((clip: Clip) => timelineOf([newSegment(clip.id, soundOfClip(clip))]).sequence[0]!);
