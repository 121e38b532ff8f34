import { sourceOfClip } from '@mynah/core/api/library';
import { formatClock } from '@mynah/core/clock';
import { i18n } from '@/locales';
import { noteRecent } from '@/stores/sound-choices';
import { hideToast, toast, useToast, type Toast } from '@/stores/toast';
import { editDraft, newId, undo } from '../drafts/editing';
import { addSource, allSources, findMedia } from '../drafts/sources';
import { currentWorkspace, draftOf } from '../drafts/workspace';
import { labelOfClip, type Clip } from './clips';
import { entryKeyOf } from './entries';
import { place, type Levels, type Placement } from './placement';

let undoOffer: Toast | undefined;

export function endUndoOffer() {
  if (undoOffer && useToast.getState().shown === undoOffer) hideToast();
}

/** Offers to undo the edit just made. The offer ends with the next edit, which it would otherwise undo instead. */
export function toastEdit(episodeId: string, message: string, alsoUndo?: () => void) {
  toast(message, {
    label: i18n.t('common.undo'),
    onPress() {
      undo(episodeId);
      alsoUndo?.();
    },
  });
  undoOffer = useToast.getState().shown;
  const stopWatching = currentWorkspace().subscribe((now, before) => {
    if (now.histories[episodeId] === before.histories[episodeId]) return;
    stopWatching();
    endUndoOffer();
  });
}

/** A clip's few peaks are too coarse to draw a part of its audio. They stay if the full ones cannot be had. */
export function fetchWaveform({ part, sourceId }: Clip) {
  const workspace = currentWorkspace();
  if (!part || allSources()[sourceId]?.levels) return;
  findMedia(workspace, sourceId)
    .then((media) => media?.source && addSource(media.source, workspace))
    .catch(() => {});
}

/** Puts a clip into an episode and says what happened. Gives false if the edit was refused. */
export function addClip(episodeId: string, clip: Clip, placement: Placement, levels?: Partial<Levels>): boolean {
  const before = draftOf(episodeId)?.segments;
  const sources = [sourceOfClip(clip)];
  if (!editDraft(episodeId, (segments) => place(segments, clip, placement, newId, levels), { sources })) return false;
  const after = draftOf(episodeId)?.segments;
  if (after === before) return true;

  const name = labelOfClip(clip);
  const time = formatClock('atMs' in placement ? placement.atMs : 0);
  const other = before?.find(({ id }) => !after?.some((segment) => segment.id === id))?.label;
  const outcome = other && other !== name ? 'replacing' : placement.where;
  toastEdit(episodeId, i18n.t(`sounds.placed.${outcome}`, { name, time, other }));
  fetchWaveform(clip);
  void noteRecent(entryKeyOf(clip));
  return true;
}
