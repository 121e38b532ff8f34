import { File } from 'expo-file-system';
import { changeDownload, startDownloads } from '@/services/downloads/actions';
import { files } from '@/services/files';
import { useDownloads } from '@/stores/downloads';

/** Puts a finished download on the device, and returns its file's address. */
export async function addDownload(episode) {
  await startDownloads(episode);
  const download = useDownloads.getState().downloads.at(-1);
  await files.writeText(download.localPath, 'audio');
  changeDownload(download, { status: 'done' });
  return files.uriOf(download.localPath);
}

/**
 * The phone's audio transfers from now on, for a test to move along. The bytes of the nth are all n, and covers arrive
 * at once. As on Android, one that is cancelled never settles.
 */
export function holdTransfers() {
  const transfers = [];
  jest.spyOn(File, 'createDownloadTask').mockImplementation((url, file, { signal, headers, onProgress }) => ({
    release() {},
    downloadAsync: () =>
      new Promise((resolve, reject) => {
        function receive(bytesWritten) {
          file.write(new Uint8Array(bytesWritten).fill(transfers.length));
          onProgress({ bytesWritten });
        }
        const finish = (bytes) => resolve(receive(bytes));
        if (url.endsWith('.mp3'))
          transfers.push({ signal, range: headers.range, receive, finish, cut: () => reject(new Error('Reset')) });
        else finish(1024);
      }),
  }));
  return transfers;
}
