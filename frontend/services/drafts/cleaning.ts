import type { Sources } from '@mynah/core/audio/source';
import { mediaApi } from '../api/media';
import { rejection } from './faults';
import { addSource, awaitMedia } from './sources';
import { changeDraft } from './storage';
import { asOwner, setEntry, type Workspace } from './workspace';

export const hasCleanedCopy = (sources: Sources, sourceId: string) =>
  sources[sources[sourceId]?.cleanedId ?? ''] !== undefined;

/** Has the server make a take's noise-reduced copy, and links the take's source to it. */
export async function fetchCleanedCopy(workspace: Workspace, episodeId: string, sourceId: string) {
  const asked = await asOwner(workspace, () => mediaApi.cleaned(sourceId));
  const copy = asked.source ? asked : await awaitMedia(workspace, asked.id);
  const original = workspace.getState().sources[sourceId];
  if (!copy.source || !original) throw rejection(copy.reasonCode, copy.reason);
  addSource(copy.source, workspace);
  setEntry(workspace, 'sources', sourceId, { ...original, cleanedId: copy.id });
  changeDraft(workspace, episodeId, (draft) => ({ ...draft, touchedAt: Date.now() }));
}
