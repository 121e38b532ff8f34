import { playableEpisodeSchema } from '@mynah/core/api/catalog';
import { coverAt } from '@mynah/core/covers';
import { onlineManager } from '@tanstack/react-query';
import { catalogKeys } from '@/hooks/useCatalog';
import {
  findDownload,
  KEPT_COVER_SIZE,
  useArriving,
  useDownloads,
  useKeptCovers,
  type Download,
} from '@/stores/downloads';
import { isGone } from '../api/api-error';
import { catalogApi } from '../api/catalog';
import { exclusively } from '../device/locks';
import { files } from '../files';
import { queryClient } from '../query-client';
import { changeDownload, removeFiles, startDownloads } from './actions';

async function fetchFiles({ episode: { id }, localPath, coverPath }: Download, signal: AbortSignal) {
  // The address may have expired, or the audio changed, while it waited.
  const details = await catalogApi.episode(id);
  if (signal.aborted) return;
  queryClient.setQueryData(catalogKeys.episode(id), details);

  const { audioUrl, audioBytes, coverUrl } = details;
  const isWhole = async () => (await files.sizeOf(localPath)) === audioBytes;
  const onProgress = (bytes: number) => useArriving.setState({ share: Math.floor((bytes / audioBytes) * 100) / 100 });
  if (!(await isWhole())) {
    await files.download(coverPath, coverAt(coverUrl, KEPT_COVER_SIZE), { signal });
    await files.download(localPath, audioUrl, { signal, onProgress });
  }
  if (!(await isWhole())) throw new Error('What arrived is not the episode.');
  return { episode: playableEpisodeSchema.parse(details), bytes: audioBytes + (await files.sizeOf(coverPath)) };
}

async function bringIn(download: Download, signal: AbortSignal) {
  // Another tab has finished it meanwhile.
  if (signal.aborted) return;
  useArriving.setState({ episodeId: download.episode.id, share: 0 });
  try {
    const arrived = await fetchFiles(download, signal);
    if (arrived) changeDownload(download, { ...arrived, status: 'done', downloadedAt: new Date().toISOString() });
  } catch (error) {
    const isDoneElsewhere = findDownload(useDownloads.getState(), download.episode.id)?.status === 'done';
    if (!isDoneElsewhere) await Promise.allSettled([removeFiles(download)]);
    if (!signal.aborted) changeDownload(download, { status: isGone(error) ? 'gone' : 'failed' });
  }
  useArriving.setState({}, true);
}

async function findCovers() {
  const { downloads } = useDownloads.getState();
  const done = downloads.filter(({ status }) => status === 'done');
  const paths = new Map(done.map(({ episode, coverPath }) => [episode.coverUrl, coverPath]));
  const found = await Promise.all([...paths].map(async ([url, path]) => [url, await files.uriOf(path)] as const));
  if (useDownloads.getState().downloads === downloads) useKeptCovers.setState(Object.fromEntries(found), true);
}

/** A transfer often breaks a moment before the device knows that it is offline. */
function retryFailed(online: boolean) {
  const failed = useDownloads.getState().downloads.filter(({ status }) => status === 'failed');
  if (online && failed.length > 0) void startDownloads(...failed.map(({ episode }) => episode));
}

/** Fetches waiting downloads one at a time while there is a connection, until the returned function is called. */
export function keepDownloading() {
  let running: { localPath: string; stop: AbortController } | undefined;
  let stopped = false;

  function review() {
    const waiting = useDownloads.getState().downloads.filter(({ status }) => status === 'waiting');
    const wanted = onlineManager.isOnline() && !stopped ? waiting : [];
    if (!wanted.some(({ localPath }) => localPath === running?.localPath)) running?.stop.abort();
    const [next] = wanted;
    if (running || !next) return;

    const { stop } = (running = { localPath: next.localPath, stop: new AbortController() });
    void exclusively('downloads', () => bringIn(next, stop.signal)).then(() => {
      running = undefined;
      review();
    });
  }

  function follow() {
    review();
    // A cover that cannot be read is asked of the server, as any other is.
    findCovers().catch(() => {});
  }

  const subscriptions = [
    useDownloads.subscribe(follow),
    onlineManager.subscribe(review),
    onlineManager.subscribe(retryFailed),
  ];
  follow();

  return () => {
    stopped = true;
    review();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
