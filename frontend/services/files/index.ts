import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DeviceError } from '../device/device-error';
import { toFileName, type FileStore } from './file-store';

const fileAt = (path: string) => new File(Paths.document, path);

function withFolder(path: string) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The app that receives a file may read it after the share sheet has closed, so it stays until the next one. */
function emptyOutbox() {
  const outbox = new Directory(Paths.cache, 'shared');
  if (outbox.exists) outbox.delete();
  outbox.create();
  return outbox;
}

export const files: FileStore = {
  keep: async (path, { uri }) => new File(uri).move(withFolder(path)),
  async writeText(path, text) {
    // An app that is killed half-way leaves the old text, not half of the new.
    const next = withFolder(`${path}.next`);
    next.write(text);
    next.moveSync(fileAt(path), { overwrite: true });
  },
  appendText: async (path, text) => withFolder(path).write(text, { append: true }),
  readText: async (path) => (fileAt(path).exists ? fileAt(path).text() : ''),
  sizeOf: async (path) => (fileAt(path).exists ? fileAt(path).size : 0),
  uriOf: async (path) => (fileAt(path).exists ? fileAt(path).uri : undefined),
  async open(path) {
    // `File.slice` would load the whole file.
    const handle = fileAt(path).open(FileMode.ReadOnly);
    return {
      read(start, end) {
        handle.offset = start;
        const bytes = handle.readBytes(end - start);
        return Object.assign(bytes, { size: bytes.length });
      },
      close: () => handle.close(),
    };
  },
  async remove(path) {
    if (fileAt(path).exists) fileAt(path).delete();
  },
  async saveAs(uri, name) {
    const copy = new File(emptyOutbox(), toFileName(name));
    const isLocal = uri.startsWith('file:');
    try {
      await (isLocal ? new File(uri).copy(copy) : File.downloadFileAsync(uri, copy));
    } catch (error) {
      throw new DeviceError(isLocal ? 'storage_full' : 'download_failed', error);
    }
    await shareAsync(copy.uri);
  },
};
