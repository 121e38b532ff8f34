import { BUNDLED_SOUNDS } from '@mynah/bundled-sounds';
import { playableUri } from '../drafts/playable';
import { servedClips } from './clips';
import { localCopyOf } from './local-copy';

const ASSETS = new Map(BUNDLED_SOUNDS.map(({ clip, asset }) => [clip.sourceId, asset]));

const copies = new Map<string, string>();
let keeping = Promise.resolve();

const addressOf = (sourceId: string) => servedClips().find((clip) => clip.sourceId === sourceId)?.url;

async function copy(sourceId: string, audio: number | string) {
  const uri = copies.get(sourceId) ?? (await localCopyOf(audio));
  copies.set(sourceId, uri);
  return uri;
}

/** Where to play any source from: this device if it can be, and otherwise the server. */
export async function audioUriOf(sourceId: string): Promise<string> {
  const asset = ASSETS.get(sourceId);
  if (asset !== undefined) return copy(sourceId, asset);
  return copies.get(sourceId) ?? addressOf(sourceId) ?? playableUri(sourceId);
}

/**
 * Copies the library clips among these sources, and the bundled ones, one at a time, so that they play offline.
 * A copy that fails is not missed: its clip is streamed.
 */
export function keepClipAudio(sourceIds: readonly string[]) {
  keeping = keeping.then(async () => {
    for (const sourceId of [...sourceIds, ...ASSETS.keys()]) {
      const audio = ASSETS.get(sourceId) ?? addressOf(sourceId);
      if (audio !== undefined) await copy(sourceId, audio).catch(() => {});
    }
  });
}
