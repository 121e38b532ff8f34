import { DeviceError } from '../device/device-error';
import { toFileName, type FileStore } from './file-store';
import { appendPiece, joinPieces, replacePieces } from './pieces';

const DOWNLOAD_START_MS = 60_000;

const addresses = new Map<string, string>();

function download(href: string, name: string) {
  Object.assign(document.createElement('a'), { href, download: toFileName(name) }).click();
}

/** A link to another origin would leave the app instead of downloading. */
async function downloadFromElsewhere(url: string, name: string) {
  const content = await fetch(url)
    .then((response) => (response.ok ? response.blob() : undefined))
    .catch(() => undefined);
  if (!content) throw new DeviceError('download_failed');
  const address = URL.createObjectURL(content);
  download(address, name);
  setTimeout(() => URL.revokeObjectURL(address), DOWNLOAD_START_MS);
}

export const files: FileStore = {
  // A slice, since a stored `File` can be a mere reference to one that the user may move or delete.
  keep: (path, { file }) => replacePieces(path, file ? [file.slice(0, file.size, file.type)] : []),
  writeText: (path, text) => replacePieces(path, [text]),
  appendText: appendPiece,
  readText: async (path) => (await joinPieces(path)).text(),
  sizeOf: async (path) => (await joinPieces(path)).size,
  async uriOf(path) {
    if (!addresses.has(path)) {
      const content = await joinPieces(path);
      if (content.size > 0) addresses.set(path, URL.createObjectURL(content));
    }
    return addresses.get(path);
  },
  async open(path) {
    const content = await joinPieces(path);
    return { read: (start, end) => content.slice(start, end), close() {} };
  },
  async remove(path) {
    await replacePieces(path, []);
    URL.revokeObjectURL(addresses.get(path) ?? '');
    addresses.delete(path);
  },
  async saveAs(uri, name) {
    if (new URL(uri, location.href).origin === location.origin) download(uri, name);
    else await downloadFromElsewhere(uri, name);
  },
};
