import { LIMITS } from '@mynah/core/limits';
import { perObject } from '@mynah/core/memo';
import { toastError } from '@/stores/toast';
import { ApiError } from '../api/api-error';
import { mediaApi } from '../api/media';
import { transfer } from '../api/tus';
import { DeviceError } from '../device/device-error';
import { exclusively } from '../device/locks';
import { files } from '../files';
import { isUnsent, unsentMediaIds, type LocalFile } from './draft';
import { newId } from './editing';
import { isRefusal, rejection, workKeys } from './faults';
import { awaitMedia, findMedia } from './sources';
import { changeFile, settle } from './storage';
import {
  asOwner,
  currentWorkspace,
  draftIn,
  draftWithFile,
  setEntry,
  type Workspace,
  type WorkspaceState,
} from './workspace';

/** Parts make each upload small enough for the server, which joins them into the one take. */
async function sendBytes(workspace: Workspace, id: string, local: LocalFile, uploadIds: string[], size: number) {
  const kind = uploadIds.length > 1 ? 'part' : 'audio';
  const { signal } = workspace;
  const begun = local.uploadIds !== undefined;
  const file = await files.open(local.path);
  try {
    for (const [index, uploadId] of uploadIds.entries()) {
      const start = index * LIMITS.uploadBytes;
      const end = Math.min(size, start + LIMITS.uploadBytes);
      const onProgress = (sent: number) =>
        setEntry(workspace, 'progress', id, Math.floor(((start + sent) / size) * 100) / 100);
      await asOwner(workspace, () => transfer({ id: uploadId, kind, file, start, end, begun, signal, onProgress }));
    }
  } finally {
    file.close();
  }
  if (kind === 'part') await asOwner(workspace, () => mediaApi.join({ id, partIds: uploadIds }));
}

/** False if, by the time its turn came, the file was removed or another tab had dealt with it. */
async function send(workspace: Workspace, episodeId: string, id: string) {
  await settle(workspace, episodeId);
  const draft = draftIn(workspace, episodeId);
  const local = draft?.files[id];
  if (!local || local.refusal || !unsentMediaIds(draft).includes(id)) return false;
  const known = local.uploadIds && (await findMedia(workspace, id));
  if (known && known.status !== 'uploading') return true;

  const size = await files.sizeOf(local.path);
  if (size === 0) throw new DeviceError('file_missing');
  const parts = Math.ceil(size / LIMITS.uploadBytes);
  const uploadIds = local.uploadIds ?? (parts > 1 ? Array.from({ length: parts }, newId) : [id]);
  changeFile(workspace, episodeId, id, { uploadIds });
  await settle(workspace, episodeId);
  await sendBytes(workspace, id, local, uploadIds, size);
  return true;
}

/** Uploads a local file in its turn, then fits the draft to what the server measured or notes why it refused. */
export async function upload(workspace: Workspace, episodeId: string, id: string) {
  try {
    if (!(await exclusively(`uploads.${workspace.accountId}`, () => send(workspace, episodeId, id)))) return;
    setEntry(workspace, 'progress', id, 'measuring');
    const { status, source, reasonCode, reason, audioUrl, previewUrl } = await awaitMedia(workspace, id);
    if (status === 'uploading') throw new ApiError(409, 'wrong_offset');
    if (!source) return changeFile(workspace, episodeId, id, { refusal: { code: reasonCode, message: reason } });
    const wasMetered = Boolean(workspace.getState().sources[id]?.levels);
    const playsPoorly = !wasMetered && previewUrl !== audioUrl;
    setEntry(workspace, 'sources', id, source);
    changeFile(workspace, episodeId, id, {
      estimatedMs: undefined,
      blanks: undefined,
      uploadIds: undefined,
      playsPoorly,
    });
  } finally {
    setEntry(workspace, 'progress', id, undefined);
  }
}

const errorOf = perObject(({ code, message }: NonNullable<LocalFile['refusal']>) => rejection(code, message));

/** Why a file will not reach the server unless the creator does something. */
export function uploadRefusal(state: WorkspaceState, sourceId: string): unknown {
  const local = draftWithFile(state, sourceId)?.files[sourceId];
  if (!isUnsent(local)) return undefined;
  const fault = state.faults[workKeys.upload(sourceId)];
  if (isRefusal(fault)) return fault?.error;
  return local.refusal && errorOf(local.refusal);
}

export function retryUpload(sourceId: string) {
  const workspace = currentWorkspace();
  const draft = draftWithFile(workspace.getState(), sourceId);
  if (draft?.files[sourceId]?.refusal) {
    changeFile(workspace, draft.id, sourceId, { refusal: undefined, uploadIds: undefined });
  }
  setEntry(workspace, 'faults', workKeys.upload(sourceId), undefined);
}

/** Hands the creator the file as it is on this device. A failure is shown. */
export async function saveLocalCopy(sourceId: string) {
  try {
    const local = draftWithFile(currentWorkspace().getState(), sourceId)?.files[sourceId];
    const uri = local && (await files.uriOf(local.path));
    if (!uri) throw new DeviceError('file_missing');
    await files.saveAs(uri, local.name);
  } catch (error) {
    toastError(error);
  }
}
