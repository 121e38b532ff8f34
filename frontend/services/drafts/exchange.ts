import { arrangementText, isSameArrangement, reconcile } from '@mynah/core/arrangement/reconcile';
import { restoreTake } from '@mynah/core/arrangement/removed';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { episodeKeys, storeEpisode } from '@/hooks/useEpisodes';
import { i18n } from '@/locales';
import { toast } from '@/stores/toast';
import { ApiError, hasStatus } from '../api/api-error';
import { episodesApi } from '../api/episodes';
import { segmentsApi, type Revision } from '../api/segments';
import { exclusively } from '../device/locks';
import { queryClient } from '../query-client';
import {
  emptyDraft,
  hasSegmentsToSend,
  mediaIdsOf,
  sendable,
  withSegments,
  type Draft,
  type ServerCopy,
} from './draft';
import { editDraft, newId } from './editing';
import { fetchSources, findMedia } from './sources';
import { changeDraft, changeFile, putDraft, settle } from './storage';
import { asOwner, draftIn, type Workspace } from './workspace';

const digestOf = (segments: Arrangement) => digestStringAsync(CryptoDigestAlgorithm.SHA256, arrangementText(segments));

function tellOfRemoved(before: Draft, { id, title, removed }: Draft) {
  const takes = removed.filter((take) => !before.removed.includes(take));
  if (takes.length === 0) return;
  const inOrder = takes.sort((a, b) => a.segment.order - b.segment.order);
  toast(i18n.t('drafts.removedElsewhere', { count: takes.length, title }), {
    label: i18n.t('drafts.bringBack'),
    onPress: () => editDraft(id, (segments) => inOrder.reduce((all, take) => restoreTake(all, take, newId), segments)),
  });
}

function joinServer(draft: Draft, theirs: ServerCopy, isOwnSave: boolean): Draft {
  const { server } = draft;
  const isSameRevision = server?.revision === theirs.revision;
  if (isSameRevision && server.title === theirs.title && !draft.discarded) return draft;
  const base = (isOwnSave ? theirs : server)?.segments ?? [];
  const joined = withSegments(draft, reconcile(base, draft.segments, theirs.segments));
  const title = draft.title === server?.title ? theirs.title : draft.title;
  return { ...joined, title, server: isSameRevision ? { ...server, ...theirs } : theirs, discarded: false };
}

async function pull(workspace: Workspace, id: string) {
  const [episode, stored] = await asOwner(workspace, () => Promise.all([episodesApi.get(id), segmentsApi.get(id)]));
  await fetchSources(workspace, stored.segments);
  const unanswered = draftIn(workspace, id)?.server?.unanswered;
  const isOwnSave = unanswered !== undefined && unanswered.includes(await digestOf(stored.segments));
  const draft = draftIn(workspace, id) ?? emptyDraft(episode);
  const joined = joinServer(draft, { ...stored, title: episode.title }, isOwnSave);
  putDraft(workspace, joined);
  tellOfRemoved(draft, joined);
}

async function pushTitle(workspace: Workspace, { id, podcastId, title, server }: Draft) {
  if (title === server?.title) return;
  const episode = await asOwner(workspace, () =>
    server ? episodesApi.change(id, { title }) : episodesApi.create(podcastId, { id, title }),
  );
  changeDraft(workspace, id, (draft) => ({
    ...draft,
    // A repeated creation answers with the title of the first.
    title: server && draft.title === title ? episode.title : draft.title,
    server: { revision: 0, segments: [], ...draft.server, title: episode.title },
  }));
  await asOwner(workspace, () => queryClient.cancelQueries({ queryKey: episodeKeys.one(id) }));
  storeEpisode(queryClient, episode);
}

function acceptReply(draft: Draft, sent: Arrangement, reply: Revision): Draft {
  const isAsSent = isSameArrangement(sent, reply.segments);
  const segments = isAsSent ? draft.segments : reconcile(sent, draft.segments, reply.segments);
  const server = { title: (draft.server ?? draft).title, ...reply, ...(isAsSent && { segments: sent }) };
  return { ...withSegments(draft, segments), server };
}

/** The server deletes uploads that no episode took up. Returns whether this device can send any of those again. */
async function queueLostUploads(workspace: Workspace, draft: Draft) {
  let queued = false;
  for (const id of mediaIdsOf(sendable(draft)).filter((each) => each in draft.files)) {
    if (await findMedia(workspace, id)) continue;
    const estimatedMs = workspace.getState().sources[id]?.durationMs;
    changeFile(workspace, draft.id, id, { estimatedMs, uploadIds: undefined });
    queued = true;
  }
  return queued;
}

/** Stored before the save goes out, so that even after a restart it is not taken for another device's edit. */
async function noteUnanswered(workspace: Workspace, id: string, segments: Arrangement) {
  const digest = await digestOf(segments);
  changeDraft(workspace, id, (draft) => {
    const { server } = draft;
    if (!server || server.unanswered?.includes(digest)) return draft;
    return { ...draft, server: { ...server, unanswered: [...(server.unanswered ?? []), digest] } };
  });
  await settle(workspace, id);
}

async function pushSegments(workspace: Workspace, draft: Draft) {
  const { id, server } = draft;
  if (!server || !hasSegmentsToSend(draft)) return;
  const segments = sendable(draft);
  await noteUnanswered(workspace, id, segments);
  try {
    const reply = await asOwner(workspace, () => segmentsApi.put(id, { revision: server.revision, segments }));
    changeDraft(workspace, id, (now) => acceptReply(now, segments, reply));
  } catch (error) {
    if (hasStatus(error, 409)) return pull(workspace, id);
    const lacksAudio = error instanceof ApiError && error.code === 'unknown_source';
    if (!lacksAudio || !(await queueLostUploads(workspace, draft))) throw error;
  }
}

/** One tab at a time talks to the server about a draft, starting from what the one before it stored. */
function inTurn(workspace: Workspace, id: string, work: (draft: Draft | undefined) => Promise<void>) {
  return exclusively(`exchange.${workspace.accountId}.${id}`, async () => {
    await settle(workspace, id);
    await work(draftIn(workspace, id)).finally(() => settle(workspace, id));
  });
}

/** Joins the server's version of an episode into the draft, which is made if the device has none. */
export const pullDraft = (workspace: Workspace, id: string) =>
  inTurn(workspace, id, async (draft) => {
    if (draft?.server !== null || draft.discarded) await pull(workspace, id);
  });

/** Sends what the server can accept. Where the server turns out to be ahead, it joins that in and sends nothing. */
export const pushDraft = (workspace: Workspace, id: string) =>
  inTurn(workspace, id, async (draft) => {
    if (!draft) return;
    if (draft.server?.unanswered) await pull(workspace, id);
    await pushTitle(workspace, draftIn(workspace, id) ?? draft);
    await pushSegments(workspace, draftIn(workspace, id) ?? draft);
  });
