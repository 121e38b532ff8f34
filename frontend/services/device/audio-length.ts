import { createAudioPlayer } from 'expo-audio';

const TIME_LIMIT_MS = 5000;

/** How long the device's player takes a file to be, in milliseconds, or 0 if it cannot tell. */
export function audioLengthOf(uri: string): Promise<number> {
  const player = createAudioPlayer({ uri });
  return new Promise<number>((resolve) => {
    const timer = setTimeout(() => resolve(0), TIME_LIMIT_MS);
    player.addListener('playbackStatusUpdate', ({ isLoaded, duration, error }) => {
      if (!isLoaded && !error) return;
      clearTimeout(timer);
      resolve(duration > 0 ? Math.round(duration * 1000) : 0);
    });
  }).finally(() => {
    player.remove();
    player.release();
  });
}
