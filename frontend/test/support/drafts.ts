import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { randomBytes, randomUUID } from 'node:crypto';
import { pullDraft } from '@/services/drafts/exchange';
import { importFiles } from '@/services/drafts/importing';
import { settle } from '@/services/drafts/storage';
import { lookAfterDrafts } from '@/services/drafts/upkeep';
import { currentWorkspace } from '@/services/drafts/workspace';
import { endSession, useSession } from '@/stores/session';
import { inTime } from './actions';
import { serveDraft } from './draft-server';
import { signIn } from './session';

/** Signs in, and puts an empty episode of the server's on the device. */
export async function openDraft() {
  signIn();
  const server = serveDraft();
  await pullDraft(currentWorkspace(), server.episode.id);
  return { server, id: server.episode.id };
}

/** Forgets all that is in memory, and starts again from the device's storage. */
export async function restart(episodeId) {
  await settle(currentWorkspace(), episodeId);
  const session = useSession.getState();
  endSession();
  useSession.setState(session);
  await inTime(lookAfterDrafts());
}

/** Has the document picker give a file next time. */
export function offerFile(name, bytes = randomBytes(300), size = bytes.length) {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, size, uri: file.uri }] });
}

export async function importFile(episodeId, ...file) {
  offerFile(...file);
  return (await inTime(importFiles(episodeId)))[0];
}
