const TIME_LIMIT_MS = 10_000;

/** How long the browser's player takes a file to be, in milliseconds, or 0 if it cannot tell. */
export async function audioLengthOf(uri: string): Promise<number> {
  const audio = Object.assign(new Audio(), { preload: 'metadata', src: uri });
  await new Promise((resolve) => {
    audio.onloadedmetadata = audio.onerror = resolve;
    setTimeout(resolve, TIME_LIMIT_MS);
  });
  const { duration } = audio;
  audio.removeAttribute('src');
  audio.load();
  return Number.isFinite(duration) ? Math.round(duration * 1000) : 0;
}
