/** Brings one download onto the device, going on from where it was cut off. */
import { playableEpisodeSchema, type PlayableEpisode } from '@mynah/core/api/catalog';
import { coverAt } from '@mynah/core/covers';
import { onlineManager } from '@tanstack/react-query';
import { catalogKeys } from '@/hooks/useCatalog';
import { hasSameAudio, KEPT_COVER_SIZE, useArriving, useDownloads, type Download } from '@/stores/downloads';
import { untilAborted, wait } from '@/utils/wait';
import { isGone } from '../api/api-error';
import { catalogApi } from '../api/catalog';
import { files } from '../files';
import { queryClient } from '../query-client';
import { changeDownload, removeFiles } from './actions';
import { transfer } from './transfer';

/** Between tries. One that brings any bytes starts them afresh. */
const WAITS_MS = [1000, 4000, 15_000];

const stored = ({ localPath }: Download) =>
  useDownloads.getState().downloads.find((each) => each.localPath === localPath);

/** The address may have expired, or the audio changed, since the last try. */
async function renew(download: Download, signal: AbortSignal) {
  const details = await catalogApi.episode(download.episode.id);
  const before = stored(download);
  if (signal.aborted || !before) throw new Error('It is no longer wanted.');
  queryClient.setQueryData(catalogKeys.episode(details.id), details);
  if (!hasSameAudio(before.episode, details)) await removeFiles(download);
  changeDownload(download, { episode: playableEpisodeSchema.parse(details) });
  return details;
}

async function fetchFiles({ localPath, coverPath }: Download, episode: PlayableEpisode, signal: AbortSignal) {
  const { id: episodeId, audioUrl, audioBytes, coverUrl } = episode;
  const lacking = async () => audioBytes - (await files.sizeOf(localPath));
  const onProgress = (bytes: number) =>
    useArriving.setState({ episodeId, share: Math.floor((bytes / audioBytes) * 100) / 100 });

  // Only a proxy that ignores ranges makes it too long.
  if ((await lacking()) < 0) await files.remove(localPath);
  onProgress(await files.sizeOf(localPath));
  await files.remove(coverPath);
  await transfer(coverPath, coverAt(coverUrl, KEPT_COVER_SIZE), { signal });
  if ((await lacking()) > 0) await transfer(localPath, audioUrl, { signal, onProgress });
  if ((await lacking()) !== 0 || signal.aborted) throw new Error('What arrived is not the episode.');
}

async function tryUntilSettled(download: Download, signal: AbortSignal): Promise<Download['status']> {
  let [mostBytes, waits] = [0, [...WAITS_MS]];
  while (!signal.aborted && onlineManager.isOnline()) {
    try {
      await fetchFiles(download, await renew(download, signal), signal);
      return 'done';
    } catch (error) {
      if (isGone(error)) return 'gone';
    }
    const bytes = await files.sizeOf(download.localPath);
    if (bytes > mostBytes) [mostBytes, waits] = [bytes, [...WAITS_MS]];
    const waitMs = waits.shift();
    if (waitMs === undefined) return 'failed';
    await untilAborted(signal, wait(waitMs));
  }
  return 'waiting';
}

export async function bringIn(download: Download, signal: AbortSignal) {
  try {
    const status = await tryUntilSettled(download, signal);
    const bytes = (await files.sizeOf(download.localPath)) + (await files.sizeOf(download.coverPath));
    const downloadedAt = status === 'done' ? new Date().toISOString() : undefined;
    // Bytes can still arrive after it was deleted.
    if (!stored(download)) await removeFiles(download);
    else if (!signal.aborted) changeDownload(download, { status, bytes, downloadedAt });
  } catch {
    changeDownload(download, { status: 'failed' });
  } finally {
    useArriving.setState({}, true);
  }
}
