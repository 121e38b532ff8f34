import { spawn } from 'node:child_process';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { BUILT_PACK, loadBuiltInPack } from '@mynah/backend/built-in-sounds';
import type { Context } from '@mynah/backend/context';
import { listClips } from '@mynah/backend/services/library/library';
import { pause, SECOND } from '@mynah/backend/time';
import { MANIFEST_FILE } from '@mynah/core/library/pack';

const LOOK_EVERY_MS = 3 * SECOND;

const manifestTime = () => statSync(path.join(BUILT_PACK, MANIFEST_FILE), { throwIfNoEntry: false })?.mtimeMs;

/** The renderer lowers its own priority, and prints its progress to this terminal. */
function startRenderer(signal: AbortSignal) {
  const command = createRequire(import.meta.url).resolve('@mynah/sounds/commands/build');
  const child = spawn(process.execPath, ['--import', 'tsx', command], { stdio: ['ignore', 'inherit', 'inherit'] });
  signal.addEventListener('abort', () => child.kill());
  process.once('exit', () => child.kill());
  return { hasEnded: () => child.exitCode !== null || child.signalCode !== null };
}

/** Renders what has changed of the library, and loads the clips as they arrive. */
export async function renderSounds(ctx: Context, signal: AbortSignal): Promise<void> {
  const renderer = startRenderer(signal);
  let loadedTime: number | undefined;
  for (let isLast = false; !isLast && !signal.aborted;) {
    await pause(LOOK_EVERY_MS, signal);
    isLast = renderer.hasEnded();
    const time = manifestTime();
    if (time === loadedTime) continue;
    loadedTime = time;
    await loadBuiltInPack(ctx, BUILT_PACK, signal);
  }
  if (!signal.aborted) console.log(`The app now has ${(await listClips(ctx)).length} sounds.`);
}
