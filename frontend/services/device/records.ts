import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RecordStore } from './record-store';

export const records: RecordStore = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
