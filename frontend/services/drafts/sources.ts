import type { Media } from '@mynah/core/api/media';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import type { Source } from '@mynah/core/audio/source';
import { hasStatus } from '../api/api-error';
import { mediaApi } from '../api/media';
import { files } from '../files';
import { mediaIdOf, mediaIdsOf } from './draft';
import { asOwner, currentWorkspace, pause, setEntry, type Workspace } from './workspace';

const SOURCE_VERSION = 1;
const FETCHED_AT_ONCE = 6;
const POLL_MS = { first: 150, longest: 3000 };

/** Those that a file on the device holds. */
const written = new WeakSet<Source>();

const pathOf = ({ accountId }: Workspace, id: string) => `sources/${accountId}/${id}.json`;

const hasReadings = (source: Source | undefined) => Boolean(source?.levels);

export const allSources = () => currentWorkspace().getState().sources;

/** Makes a source known, unless as much is known of it already. It is stored with the first draft that plays it. */
export function addSource(source: Source, workspace = currentWorkspace()) {
  const known = workspace.getState().sources[source.id];
  if (!known || (hasReadings(source) && !hasReadings(known))) setEntry(workspace, 'sources', source.id, source);
}

/**
 * An hour's readings are 150 KB, so each source's go into a file, once. Returns what a draft's own record holds of
 * these sources and their cleaned copies.
 */
export async function storeSources(workspace: Workspace, ids: string[]): Promise<Source[]> {
  const { sources } = workspace.getState();
  const kept = ids.flatMap((id) => [id, sources[id]?.cleanedId ?? '']).flatMap((id) => sources[id] ?? []);
  for (const source of kept.filter((each) => hasReadings(each) && !written.has(each))) {
    await files.writeText(pathOf(workspace, source.id), JSON.stringify({ version: SOURCE_VERSION, source }));
    written.add(source);
  }
  return kept.map((source) => (hasReadings(source) ? { ...source, levels: '', peaks: '' } : source));
}

/** The reverse of `storeSources`, for one source. */
export async function readSource(workspace: Workspace, outline: Source): Promise<Source> {
  const text = await files.readText(pathOf(workspace, outline.id));
  if (!text) return outline;
  const { source } = JSON.parse(text) as { source: Source };
  written.add(source);
  // An app that was killed between writing the file and the draft has segments that fit only the outline.
  return source.durationMs === outline.durationMs ? source : outline;
}

export async function forgetSource(workspace: Workspace, id: string) {
  const cleanedId = workspace.getState().sources[id]?.cleanedId;
  setEntry(workspace, 'sources', id, undefined);
  await files.remove(pathOf(workspace, id));
  if (cleanedId) await forgetSource(workspace, cleanedId);
}

/** Asks the server for those sources of the segments that this device lacks. */
export async function fetchSources(workspace: Workspace, segments: Arrangement) {
  const { sources } = workspace.getState();
  const lacking = segments.filter((segment) => {
    const source = sources[mediaIdOf(segment)];
    return segment.clipId ? !source : !hasReadings(source);
  });
  // One iterator for all the loops, so that each id goes to one of them.
  const ids = mediaIdsOf(lacking).values();
  async function fetchInTurn() {
    for (const id of ids) {
      const { source } = await asOwner(workspace, () => mediaApi.get(id));
      if (source) addSource(source, workspace);
    }
  }
  await Promise.all(Array.from({ length: FETCHED_AT_ONCE }, fetchInTurn));
}

export async function findMedia(workspace: Workspace, id: string) {
  try {
    return await asOwner(workspace, () => mediaApi.get(id));
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
  }
}

const isProcessed = ({ status }: Media) => status !== 'processing';

/** Asks after media, less and less often, until the server is done with it. */
export async function awaitMedia(workspace: Workspace, id: string, isDone = isProcessed) {
  for (let waitMs = POLL_MS.first; ; waitMs = Math.min(waitMs * 1.3, POLL_MS.longest)) {
    const media = await asOwner(workspace, () => mediaApi.get(id));
    if (isDone(media)) return media;
    await pause(workspace, waitMs);
  }
}
