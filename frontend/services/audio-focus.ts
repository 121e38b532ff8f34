let stopHolder: (() => void) | undefined;
const silences = new Set<object>();

/**
 * One thing sounds at a time. Call this before making sound: it stops whoever had the focus, and `stop` is called when
 * the next one takes it. Returns false while silence is held, and then nothing may sound.
 */
export function takeAudioFocus(stop?: () => void): boolean {
  if (silences.size > 0) return false;
  const stopPrevious = stopHolder;
  stopHolder = stop;
  if (stopPrevious !== stop) stopPrevious?.();
  return true;
}

/** Stops all sound and allows none until the returned function is called, so that nothing reaches the microphone. */
export function holdSilence(): () => void {
  const silence = {};
  takeAudioFocus();
  silences.add(silence);
  return () => void silences.delete(silence);
}
