import { problemWith } from '@mynah/core/arrangement/problems';
import { isSameArrangement, reconcile } from '@mynah/core/arrangement/reconcile';
import { segmentSchema, type Arrangement, type Segment } from '@mynah/core/arrangement/segment';
import type { Source, Sources } from '@mynah/core/audio/source';
import { perObject } from '@mynah/core/memo';
import { randomUUID } from 'expo-crypto';
import { toastError } from '@/stores/toast';
import { emptyDraft, refit, withSegments, type Draft } from './draft';
import { addSource } from './sources';
import { changeDraft, putDraft } from './storage';
import { currentWorkspace, draftIn, draftsOf, setEntry, type Step, type Workspace } from './workspace';

const MOST_STEPS = 200;
/** After this long, the same control begins a new step. */
const COALESCE_MS = 1500;

export const newId = () => randomUUID();

interface EditOptions {
  /** Edits with one key that follow each other closely, as those of a slider's drag do, are undone together. */
  coalesce?: string;
  /** Sources that the edit brings in. */
  sources?: readonly Source[];
}

/** Changes a draft as one step that can be undone, without asking whether the result is allowed. */
export function commit(workspace: Workspace, draft: Draft, segments: Arrangement, key?: string) {
  const edited = withSegments(draft, segments);
  if (edited === draft) return;
  const steps = workspace.getState().histories[draft.id]?.undo ?? [];
  const last = steps.at(-1);
  const at = Date.now();
  const isSameDrag = last?.coalesce && last.coalesce.key === key && at - last.coalesce.at < COALESCE_MS;
  const end = { after: edited.segments, coalesce: key ? { key, at } : undefined };
  const undo =
    isSameDrag && last.after === draft.segments
      ? [...steps.slice(0, -1), { ...last, ...end }]
      : [...steps.slice(1 - MOST_STEPS), { before: draft.segments, files: draft.files, ...end }];
  setEntry(workspace, 'histories', draft.id, { undo, redo: [] });
  putDraft(workspace, edited);
}

const requireWellFormed = perObject((segment: Segment) => void segmentSchema.parse(segment));

/** A new take or a join is never refused, so a draft can be at fault already. It can then still be edited. */
function requireNoNewProblem(before: Arrangement, after: Arrangement, sources: Sources) {
  after.forEach(requireWellFormed);
  const problem = problemWith(after, sources);
  if (problem && problem.code !== problemWith(before, sources)?.code) throw problem;
}

/** Applies an edit. One that is refused shows its reason, changes nothing and gives false. */
export function editDraft(episodeId: string, edit: (segments: Arrangement) => Arrangement, options: EditOptions = {}) {
  const workspace = currentWorkspace();
  const draft = draftIn(workspace, episodeId);
  if (!draft) return false;
  try {
    for (const source of options.sources ?? []) addSource(source);
    const segments = edit(draft.segments);
    requireNoNewProblem(draft.segments, segments, workspace.getState().sources);
    commit(workspace, draft, segments, options.coalesce);
    return true;
  } catch (error) {
    toastError(error);
    return false;
  }
}

/** Takes back one step alone, and keeps whatever has come in from elsewhere since. */
function without(step: Step, draft: Draft, sources: Sources) {
  const fit = (segments: Arrangement) => refit(segments, step.files, draft.files, sources);
  const [before, after] = [fit(step.before), fit(step.after)];
  return isSameArrangement(after, draft.segments) ? before : reconcile(after, before, draft.segments);
}

function travel(episodeId: string, from: 'undo' | 'redo', to: 'undo' | 'redo') {
  const workspace = currentWorkspace();
  const { drafts, histories, sources } = workspace.getState();
  const [draft, history] = [drafts[episodeId], histories[episodeId]];
  const step = history?.[from].at(-1);
  if (!draft || !history || !step) return;
  const travelled = withSegments(draft, without(step, draft, sources));
  const wayBack: Step = { before: draft.segments, after: travelled.segments, files: draft.files };
  setEntry(workspace, 'histories', episodeId, {
    ...history,
    [from]: history[from].slice(0, -1),
    [to]: [...history[to], wayBack],
  });
  putDraft(workspace, travelled);
}

export const undo = (episodeId: string) => travel(episodeId, 'undo', 'redo');

export const redo = (episodeId: string) => travel(episodeId, 'redo', 'undo');

export function renameDraft(episodeId: string, title: string) {
  changeDraft(currentWorkspace(), episodeId, (draft) => ({ ...draft, title, touchedAt: Date.now() }));
}

/** Begins an episode on the device. The server hears of it when it can be reached. */
export function startDraft(episode: Pick<Draft, 'id' | 'podcastId' | 'title'>) {
  putDraft(currentWorkspace(), emptyDraft(episode));
}

/** A discarded draft is neither listed nor sent, and stays on the device for as long as a removed take does. */
export function setDiscarded(episodeId: string, discarded: boolean) {
  changeDraft(currentWorkspace(), episodeId, (draft) => ({ ...draft, discarded, touchedAt: Date.now() }));
}

export function discardDraftsOf(podcastId: string) {
  for (const draft of draftsOf(currentWorkspace().getState())) {
    if (draft.podcastId === podcastId) setDiscarded(draft.id, true);
  }
}
