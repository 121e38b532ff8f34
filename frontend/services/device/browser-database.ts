import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  records: { key: string; value: string };
  /** A file is its pieces, in the order in which they were added. */
  pieces: { key: number; value: { path: string; content: Blob | string }; indexes: { path: string } };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

/** IndexedDB, which unlike localStorage has room for audio and is the same in every tab at every moment. */
export function browserDatabase() {
  opening ??= openDB<Schema>('mynah', 1, {
    upgrade(database) {
      database.createObjectStore('records');
      database.createObjectStore('pieces', { autoIncrement: true }).createIndex('path', 'path');
    },
    terminated() {
      opening = undefined;
    },
  });
  return opening;
}
