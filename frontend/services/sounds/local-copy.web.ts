import { Asset } from 'expo-asset';

/** Fetches a bundled asset or an address, from the browser's cache where it can, and holds it while the page lives. */
export async function localCopyOf(audio: number | string): Promise<string> {
  const response = await fetch(Asset.fromModule(audio).uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}
