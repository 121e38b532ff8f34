import { Asset } from 'expo-asset';

/** Puts a bundled asset or an address into the phone's cache, where it may be already, and returns the file. */
export async function localCopyOf(audio: number | string): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(audio).downloadAsync();
  return localUri ?? uri;
}
