import { focusManager, onlineManager } from '@tanstack/react-query';
import { useDownloads, useKeptCovers } from '@/stores/downloads';
import { exclusively } from '../device/locks';
import { files } from '../files';
import { startDownloads } from './actions';
import { bringIn } from './fetching';

async function findCovers() {
  const { downloads } = useDownloads.getState();
  const done = downloads.filter(({ status }) => status === 'done');
  const paths = new Map(done.map(({ episode, coverPath }) => [episode.coverUrl, coverPath]));
  const found = await Promise.all([...paths].map(async ([url, path]) => [url, await files.uriOf(path)] as const));
  if (useDownloads.getState().downloads === downloads) useKeptCovers.setState(Object.fromEntries(found), true);
}

/** A device can believe for a long time that a dead connection works. */
function retryFailed(isBack: boolean) {
  const failed = useDownloads.getState().downloads.filter(({ status }) => status === 'failed');
  if (isBack && failed.length > 0) void startDownloads(...failed.map(({ episode }) => episode));
}

/** Fetches waiting downloads one at a time while there is a connection, until the returned function is called. */
export function keepDownloading() {
  let running: { localPath: string; stop: AbortController } | undefined;
  let stopped = false;

  function review() {
    const waiting = useDownloads.getState().downloads.filter(({ status }) => status === 'waiting');
    const wanted = stopped ? [] : waiting;
    if (!wanted.some(({ localPath }) => localPath === running?.localPath)) running?.stop.abort();
    const [next] = wanted;
    if (running || !next || !onlineManager.isOnline()) return;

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
    focusManager.subscribe(retryFailed),
  ];
  follow();

  return () => {
    stopped = true;
    review();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
