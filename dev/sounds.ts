import { spawn } from 'node:child_process';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { BUILT_PACK } from '@mynah/backend/built-in-sounds';
import type { Context } from '@mynah/backend/context';
import { loadPack } from '@mynah/backend/services/library/packs';
import { pause, SECOND } from '@mynah/backend/time';
import { MANIFEST_FILE } from '@mynah/core/library/pack';

const LOOK_EVERY_MS = 3 * SECOND;
/** A piece of each genre, in its four cuts. */
const CLIPS_PER_LOAD = 48;

const manifestTime = () => statSync(path.join(BUILT_PACK, MANIFEST_FILE), { throwIfNoEntry: false })?.mtimeMs;

/** The renderer lowers its own priority, and prints its progress to this terminal. */
function startRenderer(signal: AbortSignal) {
  const command = createRequire(import.meta.url).resolve('@mynah/sounds/commands/build');
  const child = spawn(process.execPath, ['--import', 'tsx', command], { stdio: ['ignore', 'inherit', 'inherit'] });
  signal.addEventListener('abort', () => child.kill());
  process.once('exit', () => child.kill());
  return { hasEnded: () => child.exitCode !== null || child.signalCode !== null };
}

/** A few at a time, so that the first sounds do not wait until a whole library is measured. */
async function loadRendered(ctx: Context, signal: AbortSignal): Promise<number> {
  const { clips, newFiles } = await loadPack(ctx, BUILT_PACK, { builtIn: true, mostNewFiles: CLIPS_PER_LOAD, signal });
  if (newFiles < CLIPS_PER_LOAD) return clips;
  console.log(`Loading sounds into the app: ${clips} so far`);
  return loadRendered(ctx, signal);
}

/** Renders what has changed of the library, and loads the clips as they arrive. */
export async function renderSounds(ctx: Context, signal: AbortSignal): Promise<void> {
  const renderer = startRenderer(signal);
  let loadedTime: number | undefined;
  let clips = 0;
  for (let isLast = false; !isLast && !signal.aborted;) {
    await pause(LOOK_EVERY_MS, signal);
    isLast = renderer.hasEnded();
    const time = manifestTime();
    if (time === loadedTime) continue;
    loadedTime = time;
    try {
      clips = await loadRendered(ctx, signal);
    } catch (err) {
      if (!signal.aborted) ctx.log.warn({ err }, 'could not load the rendered sounds');
    }
  }
  if (!signal.aborted) console.log(`The app now has ${clips} rendered sounds.`);
}
