import { LIMITS } from '@mynah/core/limits';
import { episodesApi } from '../api/episodes';
import { records } from '../device/records';
import { files } from '../files';
import { isOnServer, keptMediaIds, mediaIdsOf, type Draft } from './draft';
import { canCallServer } from './faults';
import { forgetSource } from './sources';
import { changeDraft, keyOf, settle } from './storage';
import { asOwner, draftIn, draftsOf, setEntry, type Workspace } from './workspace';

const DAY_MS = 24 * 60 * 60 * 1000;

const isLongAgo = (instant: number) => Date.now() - instant > LIMITS.removedTakeDays * DAY_MS;

async function dropFiles(workspace: Workspace, draft: Draft, sourceIds: string[]) {
  const dropped = sourceIds.flatMap((id) => draft.files[id] ?? []);
  if (dropped.length === 0) return;
  changeDraft(workspace, draft.id, (now) => ({
    ...now,
    files: Object.fromEntries(Object.entries(now.files).filter(([id]) => !sourceIds.includes(id))),
  }));
  for (const { path } of dropped) await files.remove(path);
}

async function forgetDraft(workspace: Workspace, draft: Draft) {
  await settle(workspace, draft.id);
  if (draftIn(workspace, draft.id) !== draft) return;
  setEntry(workspace, 'drafts', draft.id, undefined);
  for (const { path } of Object.values(draft.files)) await files.remove(path);
  await records.remove(keyOf(workspace, 'draft', draft.id));
  const inUse = () => draftsOf(workspace.getState()).flatMap(keptMediaIds);
  for (const id of keptMediaIds(draft)) if (!inUse().includes(id)) await forgetSource(workspace, id);
}

async function forgetOldRemovals(workspace: Workspace, draft: Draft) {
  const removed = draft.removed.filter(({ removedAt }) => !isLongAgo(Date.parse(removedAt)));
  if (removed.length === draft.removed.length) return;
  changeDraft(workspace, draft.id, (now) => ({ ...now, removed }));
  const kept = keptMediaIds({ ...draft, removed });
  await dropFiles(
    workspace,
    draft,
    Object.keys(draft.files).filter((id) => !kept.includes(id)),
  );
}

async function tidyDraft(workspace: Workspace, found: Draft) {
  await forgetOldRemovals(workspace, found);
  const draft = draftIn(workspace, found.id) ?? found;
  if (draft.discarded && isLongAgo(draft.touchedAt)) return forgetDraft(workspace, draft);
  const copies = mediaIdsOf(draft.segments).filter((id) => id in draft.files);
  const isWorthAsking = isLongAgo(draft.touchedAt) || (copies.length > 0 && Date.now() - draft.touchedAt > DAY_MS);
  if (!isWorthAsking || draft.discarded || !isOnServer(draft) || !canCallServer()) return;
  if (isLongAgo(draft.touchedAt)) return forgetDraft(workspace, draft);
  const { status } = await asOwner(workspace, () => episodesApi.get(draft.id));
  if (status === 'published') await dropFiles(workspace, draft, copies);
}

/**
 * Frees the device of audio that the server has, once its episode is published or has not been opened for 30 days.
 * Audio that the server lacks goes only 30 days after the creator removed it.
 */
export const tidy = (workspace: Workspace) =>
  Promise.allSettled(draftsOf(workspace.getState()).map((draft) => tidyDraft(workspace, draft)));
