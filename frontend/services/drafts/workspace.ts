import type { Arrangement } from '@mynah/core/arrangement/segment';
import type { Sources } from '@mynah/core/audio/source';
import { createStore, useStore, type StoreApi } from 'zustand';
import { onAccountChange, useSession } from '@/stores/session';
import { ApiError } from '../api/api-error';
import type { Draft } from './draft';

export interface Step {
  before: Arrangement;
  after: Arrangement;
  /** As they were then, which tells what has been measured since. */
  files: Draft['files'];
  coalesce?: { key: string; at: number };
}

export interface Fault {
  error: unknown;
  /** What the work was done on. A refusal stands until this changes. */
  subject: object;
  failures: number;
}

type ById<Value> = Readonly<Record<string, Value | undefined>>;

export interface WorkspaceState {
  drafts: ById<Draft>;
  /** Each draft as this tab last read it from the device or wrote it there. */
  stored: ById<{ stamp: string; draft: Draft }>;
  unwritable: ById<boolean>;
  histories: ById<Record<'undo' | 'redo', Step[]>>;
  sources: Sources;
  /** Of running uploads, from 0 to 1. */
  progress: ById<number | 'measuring'>;
  /** Why the last try failed, by the key of the work. */
  faults: ById<Fault>;
}

/**
 * One account's drafts. Work in flight holds on to the workspace that it began in, so when the account changes nothing
 * of it can reach the next one.
 */
export interface Workspace extends StoreApi<WorkspaceState> {
  accountId: string;
  /** Aborts when the account leaves. */
  signal: AbortSignal;
}

const EMPTY: WorkspaceState = {
  drafts: {},
  stored: {},
  unwritable: {},
  histories: {},
  sources: {},
  progress: {},
  faults: {},
};

function open() {
  const closer = new AbortController();
  const accountId = useSession.getState().user?.id ?? 'guest';
  const workspace: Workspace = { ...createStore(() => EMPTY), accountId, signal: closer.signal };
  return { workspace, closer };
}

const opened = createStore(open);

onAccountChange(() => {
  opened.getState().closer.abort();
  opened.setState(open());
});

export const currentWorkspace = () => opened.getState().workspace;

export const useWorkspace = () => useStore(opened, ({ workspace }) => workspace);

export const useWorkspaceState = <Value>(select: (state: WorkspaceState) => Value) => useStore(useWorkspace(), select);

export const draftIn = (workspace: Workspace, episodeId: string) => workspace.getState().drafts[episodeId];

export const draftOf = (episodeId: string) => draftIn(currentWorkspace(), episodeId);

export const draftsOf = ({ drafts }: Pick<WorkspaceState, 'drafts'>) =>
  Object.values(drafts).filter((draft) => draft !== undefined);

export const draftWithFile = (state: WorkspaceState, sourceId: string) =>
  draftsOf(state).find(({ files }) => sourceId in files);

export function setEntry<Table extends keyof WorkspaceState>(
  workspace: Workspace,
  table: Table,
  id: string,
  value: WorkspaceState[Table][string],
) {
  workspace.setState((state) => (state[table][id] === value ? state : { [table]: { ...state[table], [id]: value } }));
}

function requireOpen({ signal }: Workspace) {
  if (signal.aborted) throw new ApiError(401, 'unauthorized');
}

/** Makes a call, and takes its reply, only while the workspace's account is the one that is signed in. */
export async function asOwner<Reply>(workspace: Workspace, call: () => Promise<Reply>) {
  requireOpen(workspace);
  const reply = await call();
  requireOpen(workspace);
  return reply;
}

/** Ends early when the account leaves. */
export function pause({ signal }: Workspace, ms: number) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(end, signal.aborted ? 0 : ms);
    function end() {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
  });
}
