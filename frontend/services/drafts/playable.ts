import type { Media } from '@mynah/core/api/media';
import { DeviceError } from '../device/device-error';
import { files } from '../files';
import { seekable } from '../files/seekable';
import { queryClient } from '../query-client';
import { canCallServer } from './faults';
import { awaitMedia } from './sources';
import { currentWorkspace, draftWithFile, type Workspace } from './workspace';

/** A signed address works for at least six hours from when it was given. */
const ADDRESS_FRESH_MS = 60 * 60 * 1000;

const isPlayableOrNever = ({ status, previewUrl }: Media) => previewUrl !== null || status !== 'ready';

function serverAddress(workspace: Workspace, sourceId: string) {
  return queryClient.fetchQuery({
    queryKey: ['media', 'address', sourceId],
    async queryFn() {
      const { previewUrl } = await awaitMedia(workspace, sourceId, isPlayableOrNever);
      if (!previewUrl) throw new DeviceError('file_missing');
      return previewUrl;
    },
    staleTime: ADDRESS_FRESH_MS,
    networkMode: 'always',
    retry: false,
    meta: { persist: false },
  });
}

/** Where a player finds a source: in its file on this device, or else on the server. Rejects if neither can be had. */
export async function playableUri(sourceId: string): Promise<string> {
  const workspace = currentWorkspace();
  const local = draftWithFile(workspace.getState(), sourceId)?.files[sourceId];
  const uri = local && (await files.uriOf(local.path));
  if (!uri) return serverAddress(workspace, sourceId);
  if (local.playsPoorly && canCallServer()) return serverAddress(workspace, sourceId).catch(() => uri);
  return seekable(uri);
}
