/** Texts that last on the device. A write that fails rejects. */
export interface RecordStore {
  keys: () => Promise<readonly string[]>;
  read: (key: string) => Promise<string | null>;
  write: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Tells of each write by another tab, until the signal aborts. */
  onWrittenElsewhere?: (listener: (key: string) => void, signal: AbortSignal) => void;
}
