import { LEVEL_STEP_MS } from '@mynah/core/audio/loudness';
import { File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

/** A watcher reports only after this long without a write, and the recorder writes a frame every 23 ms. */
const DEBOUNCE_MS = 5;

/** A take goes on without a watcher: what the meter then misses counts as speech. */
function watchGrowth(uri: string, onGrowth: () => void) {
  try {
    return new File(uri).watch(onGrowth, { debounce: DEBOUNCE_MS });
  } catch {
    return undefined;
  }
}

/**
 * Calls `onStep` once per step of the meter, until the returned function is called. Android stops the timers of an app
 * that is behind the lock screen or a call, so there the growth of the recording's file keeps time.
 */
export function everyStep(recordingUri: string, onStep: () => void) {
  let lastAt = 0;
  function step() {
    lastAt = performance.now();
    onStep();
  }
  function onGrowth() {
    if (AppState.currentState === 'background' && performance.now() - lastAt >= LEVEL_STEP_MS) step();
  }
  const growth = Platform.OS === 'android' && watchGrowth(recordingUri, onGrowth);
  const timer = setInterval(step, LEVEL_STEP_MS);
  return async () => {
    clearInterval(timer);
    if (growth) growth.remove();
  };
}
