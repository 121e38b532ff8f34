export interface OpenFile {
  /** Some of its bytes, in a form that a request can send. */
  read: (start: number, end: number) => (Blob | Uint8Array) & { size: number };
  close: () => void;
}

/** Files that last on the device. Paths are relative, since iOS moves the app's folder with each update. */
export interface FileStore {
  /** Takes in a file that the document picker gave, or that was dropped on the page. */
  keep: (path: string, picked: { uri: string; file?: Blob }) => Promise<void>;
  writeText: (path: string, text: string) => Promise<void>;
  appendText: (path: string, text: string) => Promise<void>;
  /** Empty if there is no such file. */
  readText: (path: string) => Promise<string>;
  /** 0 if there is no such file. */
  sizeOf: (path: string) => Promise<number>;
  /** An address that a player can open, if the file is there. */
  uriOf: (path: string) => Promise<string | undefined>;
  open: (path: string) => Promise<OpenFile>;
  remove: (path: string) => Promise<void>;
  /** Hands the user a copy of a local or remote file: through the share sheet, or as a browser's download. */
  saveAs: (uri: string, name: string) => Promise<void>;
}

/** File systems take 255 bytes, and a character can need four. */
const LONGEST_STEM = 60;

/** With its dot, or empty. */
export const extensionOf = (name: string) => /\.\w{1,5}$/.exec(name)?.[0] ?? '';

/** A title with an extension, as a name that every file system takes. */
export function toFileName(name: string) {
  const extension = extensionOf(name);
  const stem = name.slice(0, name.length - extension.length);
  const plain = stem.replace(/[\p{Cc}\s/\\:*?"<>|%#]+/gu, ' ').replace(/^[. ]+/, '');
  return ([...plain].slice(0, LONGEST_STEM).join('').trim() || 'Mynah') + extension;
}
