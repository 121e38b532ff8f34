import AsyncStorage from '@react-native-async-storage/async-storage';
import { files } from '../files';
import type { RecordStore } from './record-store';

/** Android stores a value over 2 MB but cannot read it back, and a character takes up to three bytes. */
const MOST_CHARACTERS = 500_000;

/** A longer text goes into these files by turns, and the value names one only once it is written whole. */
const pathsOf = (key: string) => [`records/${key}.a`, `records/${key}.b`] as const;

async function writeToSpareFile(key: string, text: string) {
  const [first, second] = pathsOf(key);
  const path = (await AsyncStorage.getItem(key)) === first ? second : first;
  await files.writeText(path, text);
  return path;
}

export const records: RecordStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(key) {
    const value = await AsyncStorage.getItem(key);
    const path = pathsOf(key).find((each) => each === value);
    return path ? files.readText(path) : value;
  },
  async write(key, text) {
    const value = text.length > MOST_CHARACTERS ? await writeToSpareFile(key, text) : text;
    await AsyncStorage.setItem(key, value);
    for (const path of pathsOf(key)) if (path !== value) await files.remove(path);
  },
  async remove(key) {
    await AsyncStorage.removeItem(key);
    for (const path of pathsOf(key)) await files.remove(path);
  },
};
