import { existsSync } from 'node:fs';
import path from 'node:path';
import { MANIFEST_FILE } from '@mynah/core/library/pack';
import type { Context } from './context';
import { loadPack } from './services/library/packs';

const SOUNDS_DIR = path.resolve(import.meta.dirname, '../../sounds');

/** The few clips that are committed, and ship inside the app. */
export const BUNDLED_PACK = path.join(SOUNDS_DIR, 'bundled');

/** The whole library, as `npm run build` renders it. */
export const BUILT_PACK = path.join(SOUNDS_DIR, 'dist');

/** A piece of each genre, in its four cuts. */
const STAGE_FILES = 48;

/** Clips are listed as they are measured. A failure is logged and stops nothing: the library keeps what it has. */
export async function loadBuiltInPack(ctx: Context, folder: string, signal?: AbortSignal): Promise<void> {
  if (!existsSync(path.join(folder, MANIFEST_FILE))) {
    return ctx.log.warn(`There are no sounds in ${folder}: run \`npm run build\`.`);
  }
  try {
    const { name: pack, ...counts } = await loadPack(ctx, folder, { builtIn: true, stageFiles: STAGE_FILES, signal });
    ctx.log.info({ pack, ...counts }, 'loaded sounds');
  } catch (err) {
    if (!signal?.aborted) ctx.log.error({ err }, 'could not load sounds');
  }
}
