import { File, FileMode, Paths } from 'expo-file-system';
import { untilAborted } from '@/utils/wait';
import type { Transfer } from './transfer-types';

const BLOCK_BYTES = 4 * 1024 * 1024;

const sizeOf = (file: File) => (file.exists ? file.size : 0);

/** Where a file's next bytes arrive. The name says where they belong, so that none is ever added twice. */
const sequelOf = (file: File) => new File(Paths.cache, `${file.name}.${sizeOf(file)}`);

function addSequel(file: File) {
  const sequel = sequelOf(file);
  if (!sequel.exists) return;
  if (!file.exists) return sequel.moveSync(file);
  const [input, output] = [sequel.open(FileMode.ReadOnly), file.open(FileMode.Append)];
  try {
    for (let left = sequel.size; left > 0; left -= BLOCK_BYTES) {
      output.writeBytes(input.readBytes(Math.min(left, BLOCK_BYTES)));
    }
  } finally {
    input.close();
    output.close();
    sequel.delete();
  }
}

export const transfer: Transfer = async (path, url, { signal, onProgress }) => {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  // An app that was killed during a transfer left one behind.
  addSequel(file);
  const from = sizeOf(file);
  // A task, unlike `downloadFileAsync`, goes on while iOS suspends the app, and there waits out a lost connection.
  const task = File.createDownloadTask(url, sequelOf(file), {
    signal,
    headers: from > 0 ? { range: `bytes=${from}-` } : {},
    onProgress: ({ bytesWritten }) => onProgress?.(from + bytesWritten),
  });
  try {
    // On Android, a task that is cancelled between two reads never settles.
    await untilAborted(signal, task.downloadAsync());
  } finally {
    task.release();
    addSequel(file);
  }
};
