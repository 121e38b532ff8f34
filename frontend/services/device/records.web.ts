import { browserDatabase } from './browser-database';
import type { RecordStore } from './record-store';

const tabs = new BroadcastChannel('mynah.records');

export const records: RecordStore = {
  keys: async () => (await browserDatabase()).getAllKeys('records'),
  read: async (key) => (await (await browserDatabase()).get('records', key)) ?? null,
  async write(key, text) {
    await (await browserDatabase()).put('records', text, key);
    tabs.postMessage(key);
  },
  remove: async (key) => (await browserDatabase()).delete('records', key),
  onWrittenElsewhere(listener, signal) {
    tabs.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data), { signal });
  },
};
