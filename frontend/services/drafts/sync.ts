import { perObject } from '@mynah/core/memo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { useSession } from '@/stores/session';
import { ApiError } from '../api/api-error';
import { fetchCleanedCopy, hasCleanedCopy } from './cleaning';
import { hasEditsToSend, isOnServer, mediaIdOf, sendable, unsentMediaIds, type Draft } from './draft';
import { pushDraft } from './exchange';
import { canCallServer, isRefusal, willPass, workKeys } from './faults';
import { settle } from './storage';
import { upload, uploadRefusal } from './uploads';
import { currentWorkspace, draftsOf, pause, setEntry, type Workspace, type WorkspaceState } from './workspace';

/** Edits made within this time go to the server together. */
const GATHER_MS = 400;
const RETRY_MS = { first: 1000, longest: 30_000 };
const FAILURES_WORTH_TELLING = 3;

interface Work {
  key: string;
  subject: object;
  run: () => Promise<void>;
}

function workFor(workspace: Workspace, draft: Draft): Work[] {
  const { id, files, discarded } = draft;
  if (discarded) return [];
  const { sources } = workspace.getState();
  // A push notes its save in the server's copy, which must not count as a change of the draft.
  const subject = { ...draft, server: draft.server?.revision };
  const push = { key: workKeys.push(id), subject, run: () => pushDraft(workspace, id) };
  const uploads = unsentMediaIds(draft)
    .filter((sourceId) => !files[sourceId]?.refusal)
    .map((sourceId) => ({
      key: workKeys.upload(sourceId),
      subject: workspace,
      run: () => upload(workspace, id, sourceId),
    }));
  const cleanings = sendable(draft)
    .filter((segment) => segment.reduceNoise && !hasCleanedCopy(sources, mediaIdOf(segment)))
    .map(mediaIdOf)
    .map((sourceId) => ({
      key: workKeys.clean(sourceId),
      subject: draft.segments,
      run: () => fetchCleanedCopy(workspace, id, sourceId),
    }));
  return [...(hasEditsToSend(draft) ? [push] : []), ...uploads, ...cleanings];
}

/**
 * From the first call on, does whatever any of the account's drafts needs of the server. The work is read off the
 * drafts themselves, so there is no queue to lose. Returns a function that tries everything again at once.
 */
export const keepInSync = perObject((workspace: Workspace) => {
  const running = new Set<string>();
  const resting = new Set<string>();
  let gathering = false;

  async function run({ key, subject, run }: Work) {
    running.add(key);
    try {
      await run();
      setEntry(workspace, 'faults', key, undefined);
    } catch (error) {
      const failures = (workspace.getState().faults[key]?.failures ?? 0) + 1;
      setEntry(workspace, 'faults', key, { error, subject, failures });
      if (willPass(error)) void rest(key, Math.min(RETRY_MS.first * 2 ** (failures - 1), RETRY_MS.longest));
    }
    running.delete(key);
    void lookSoon();
  }

  async function rest(key: string, ms: number) {
    resting.add(key);
    await pause(workspace, ms);
    resting.delete(key);
    look();
  }

  function look() {
    if (workspace.signal.aborted || !canCallServer()) return;
    const state = workspace.getState();
    for (const work of draftsOf(state).flatMap((draft) => workFor(workspace, draft))) {
      const fault = state.faults[work.key];
      const stillRefused = isRefusal(fault) && shallow(fault?.subject, work.subject);
      if (!running.has(work.key) && !resting.has(work.key) && !stillRefused) void run(work);
    }
  }

  async function lookSoon() {
    if (gathering) return;
    gathering = true;
    await pause(workspace, GATHER_MS);
    gathering = false;
    look();
  }

  function tryAgain() {
    const { unwritable } = workspace.getState();
    for (const id of Object.keys(unwritable)) if (unwritable[id]) void settle(workspace, id);
    if (!canCallServer()) return;
    resting.clear();
    workspace.setState({ faults: {} });
    look();
  }

  const stops = [
    workspace.subscribe(() => void lookSoon()),
    onlineManager.subscribe(tryAgain),
    focusManager.subscribe(tryAgain),
    useSession.subscribe(tryAgain),
  ];
  workspace.signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  void lookSoon();
  return tryAgain;
});

function obstacleTo(draft: Draft, state: WorkspaceState): unknown {
  if (draft.discarded) return new ApiError(404, 'not_found');
  if (!canCallServer()) return new ApiError(0, onlineManager.isOnline() ? 'unauthorized' : 'unreachable');
  const unsent = unsentMediaIds(draft);
  const faults = [workKeys.push(draft.id), ...unsent.map(workKeys.upload)].map((key) => state.faults[key]);
  return (
    unsent.map((id) => uploadRefusal(state, id)).find(Boolean) ??
    faults.find((fault) => fault && (isRefusal(fault) || fault.failures >= FAILURES_WORTH_TELLING))?.error
  );
}

/** Resolves once the server has every take and edit of a draft. Rejects with whatever stands in the way. */
export async function whenOnServer(episodeId: string, signal?: AbortSignal): Promise<void> {
  const workspace = currentWorkspace();
  const tryAgain = keepInSync(workspace);
  tryAgain();
  while (!signal?.aborted && !workspace.signal.aborted) {
    const state = workspace.getState();
    const draft = state.drafts[episodeId];
    if (!draft || isOnServer(draft)) return;
    const obstacle = obstacleTo(draft, state);
    if (obstacle) throw obstacle as Error;
    await pause(workspace, 50);
  }
  throw new ApiError(0, 'cancelled');
}
