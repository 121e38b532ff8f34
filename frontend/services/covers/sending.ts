import { randomUUID } from 'expo-crypto';
import { storePodcast } from '@/hooks/usePodcasts';
import { i18n } from '@/locales';
import { toast, toastError } from '@/stores/toast';
import { useWaitingCovers, type WaitingCover } from '@/stores/waiting-covers';
import { wait } from '@/utils/wait';
import { ApiError, isTemporary } from '../api/api-error';
import { mediaApi } from '../api/media';
import { podcastsApi } from '../api/podcasts';
import { transfer } from '../api/tus';
import { DeviceError } from '../device/device-error';
import { files } from '../files';
import { queryClient } from '../query-client';
import { pickPicture } from './pick-picture';

const POLL_MS = 400;
const RETRY_MS = 10_000;

/** Of any other cover, the server may already have a part. */
const untried = new Set<string>();

async function forget(isDropped: (cover: WaitingCover) => boolean, ...added: WaitingCover[]) {
  const { covers } = useWaitingCovers.getState();
  useWaitingCovers.setState({ covers: [...covers.filter((cover) => !isDropped(cover)), ...added] });
  await Promise.all(covers.filter(isDropped).map(({ path }) => files.remove(path)));
}

/** Asks for a picture, and keeps it on the device until it is the podcast's cover. */
export async function chooseCover(podcastId: string): Promise<void> {
  const picked = await pickPicture();
  if (!picked) return;
  const id = randomUUID();
  const path = `covers/${id}`;
  await files.keep(path, picked).catch((error: unknown) => Promise.reject(new DeviceError('storage_full', error)));
  untried.add(id);
  await useWaitingCovers.loaded();
  await forget((earlier) => earlier.podcastId === podcastId, { podcastId, id, path });
}

async function send({ podcastId, id, path }: WaitingCover, signal: AbortSignal) {
  const [end, file] = [await files.sizeOf(path), await files.open(path)];
  const begun = !untried.delete(id);
  await transfer({ id, kind: 'cover', file, start: 0, end, begun, signal, onProgress() {} }).finally(file.close);

  for (; !signal.aborted; await wait(POLL_MS)) {
    const { status, reason, reasonCode } = await mediaApi.get(id);
    if (status === 'rejected') throw new ApiError(400, reasonCode!, reason!);
    if (status !== 'ready' || signal.aborted) continue;
    await storePodcast(queryClient, await podcastsApi.change(podcastId, { coverId: id }));
    return toast(i18n.t('podcastEditor.coverSaved'));
  }
}

/** Keeps trying until the server has taken or refused the cover, or the signal aborts. */
export async function sendCover(cover: WaitingCover, signal: AbortSignal): Promise<void> {
  for (; !signal.aborted; await wait(RETRY_MS)) {
    const fault = await send(cover, signal).catch((error: unknown) => error);
    if (signal.aborted || isTemporary(fault)) continue;
    if (fault) toastError(fault);
    return forget(({ id }) => id === cover.id);
  }
}
