import { reconcile, reusing } from '@mynah/core/arrangement/reconcile';
import type { Source, Sources } from '@mynah/core/audio/source';
import { perObject } from '@mynah/core/memo';
import { randomUUID } from 'expo-crypto';
import { exclusively } from '../device/locks';
import { records } from '../device/records';
import { emptyDraft, isUnsent, keptMediaIds, stillRemoved, withFiles, type Draft, type LocalFile } from './draft';
import { readSource, storeSources } from './sources';
import { draftIn, setEntry, type Workspace } from './workspace';

interface DraftRecord {
  version: 1;
  /** New with each write, which shows a tab that another has written. */
  stamp: string;
  draft: Draft;
  sources: Source[];
}

type Shelf = 'draft' | 'arrival';

export const keyOf = ({ accountId }: Workspace, shelf: Shelf, id: string) => `mynah.${shelf}.${accountId}.${id}`;

/** Visits each of the account's records of one kind: those there now, and any that another tab writes later. */
export async function followRecords(workspace: Workspace, shelf: Shelf, visit: (id: string) => Promise<unknown>) {
  const prefix = keyOf(workspace, shelf, '');
  const visitOwn = async (key: string) => key.startsWith(prefix) && visit(key.slice(prefix.length));
  records.onWrittenElsewhere?.((key) => void visitOwn(key), workspace.signal);
  await Promise.all((await records.keys()).map(visitOwn));
}

/** Joins what two tabs made of one stored draft. */
function joinTabs(base: Draft, mine: Draft, theirs: Draft, sources: Sources): Draft {
  if (mine === base) return { ...theirs, segments: reusing(mine.segments, theirs.segments) };
  const myFiles = Object.entries(mine.files).filter(([id, file]) => file !== base.files[id]);
  const files = { ...theirs.files, ...Object.fromEntries(myFiles) };
  const [was, my, their] = [
    withFiles(base, files, sources),
    withFiles(mine, files, sources),
    withFiles(theirs, files, sources),
  ];
  const segments = reusing(mine.segments, reconcile(was.segments, my.segments, their.segments));
  const latest = <Field extends keyof Draft>(field: Field) => (mine[field] === base[field] ? theirs : mine)[field];
  return {
    ...my,
    title: latest('title'),
    server: latest('server'),
    discarded: latest('discarded'),
    segments,
    removed: stillRemoved([...my.removed, ...their.removed], segments),
  };
}

async function takeIn(workspace: Workspace, { stamp, draft: theirs, sources: outlines }: DraftRecord) {
  const isNews = ({ id }: Source) =>
    !workspace.getState().sources[id]?.levels ||
    (isUnsent(draftIn(workspace, theirs.id)?.files[id]) && !isUnsent(theirs.files[id]));
  const read = await Promise.all(outlines.filter(isNews).map((outline) => readSource(workspace, outline)));
  workspace.setState((state) => {
    const news = read.filter((source) => isNews(source) && (source.levels || !state.sources[source.id]));
    const sources = news.reduce((all, source) => ({ ...all, [source.id]: source }), state.sources);
    const mine = state.drafts[theirs.id];
    const base = state.stored[theirs.id]?.draft ?? emptyDraft(theirs);
    const joined = mine ? joinTabs(base, mine, theirs, sources) : theirs;
    return {
      sources,
      drafts: { ...state.drafts, [theirs.id]: joined },
      stored: { ...state.stored, [theirs.id]: { stamp, draft: mine === base ? joined : theirs } },
    };
  });
}

async function readThenWrite(workspace: Workspace, id: string) {
  const key = keyOf(workspace, 'draft', id);
  const found = JSON.parse((await records.read(key)) ?? 'null') as DraftRecord | null;
  if (found && found.stamp !== workspace.getState().stored[id]?.stamp) await takeIn(workspace, found);

  const draft = draftIn(workspace, id);
  if (!draft || draft === workspace.getState().stored[id]?.draft) return;
  const sources = await storeSources(workspace, keptMediaIds(draft));
  const record: DraftRecord = { version: 1, stamp: randomUUID(), draft, sources };
  await records.write(key, JSON.stringify(record));
  setEntry(workspace, 'stored', id, { stamp: record.stamp, draft });
}

/** Turns that have not begun. Each covers every change made until it does, so a drag does not queue a write a frame. */
const waitingTurns = perObject((_: Workspace): Record<string, Promise<boolean> | undefined> => ({}));

/** Makes the draft in memory and the one on the device the same, losing nothing of either. False if that failed. */
export function settle(workspace: Workspace, id: string): Promise<boolean> {
  const turns = waitingTurns(workspace);
  return (turns[id] ??= exclusively(keyOf(workspace, 'draft', id), async () => {
    turns[id] = undefined;
    const [{ status }] = await Promise.allSettled([readThenWrite(workspace, id)]);
    setEntry(workspace, 'unwritable', id, status === 'rejected');
    return status === 'fulfilled';
  }));
}

export function putDraft(workspace: Workspace, draft: Draft) {
  if (draft === draftIn(workspace, draft.id)) return;
  setEntry(workspace, 'drafts', draft.id, draft);
  void settle(workspace, draft.id);
}

export function changeDraft(workspace: Workspace, id: string, change: (draft: Draft) => Draft) {
  const draft = draftIn(workspace, id);
  if (draft) putDraft(workspace, change(draft));
}

export function changeFile(workspace: Workspace, episodeId: string, sourceId: string, change: Partial<LocalFile>) {
  changeDraft(workspace, episodeId, (draft) => {
    const file = draft.files[sourceId];
    if (!file) return draft;
    return withFiles(draft, { ...draft.files, [sourceId]: { ...file, ...change } }, workspace.getState().sources);
  });
}
