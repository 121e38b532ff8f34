import { browserDatabase } from '../device/browser-database';

/** Adds to the end of a browser's file, which need not exist yet. */
export async function appendPiece(path: string, content: Blob | string) {
  await (await browserDatabase()).add('pieces', { path, content });
}

export async function replacePieces(path: string, contents: (Blob | string)[]) {
  const { store, done } = (await browserDatabase()).transaction('pieces', 'readwrite');
  const keys = await store.index('path').getAllKeys(path);
  await Promise.all([
    ...keys.map((key) => store.delete(key)),
    ...contents.map((content) => store.add({ path, content })),
    done,
  ]);
}

/** Audio stays on disk until it is read. */
export async function joinPieces(path: string) {
  const contents = (await (await browserDatabase()).getAllFromIndex('pieces', 'path', path)).map(
    ({ content }) => content,
  );
  return new Blob(contents, { type: contents[0] instanceof Blob ? contents[0].type : '' });
}
