import AsyncStorage from '@react-native-async-storage/async-storage';
import { endSession } from '@/stores/session';
import { accountsApi } from './api/accounts';
import type { RecordStore } from './device/record-store';
import { records } from './device/records';
import { forgetSource } from './drafts/sources';
import { currentWorkspace } from './drafts/workspace';
import { files } from './files';

type Erasable = Pick<RecordStore, 'keys' | 'read' | 'remove'>;

const accountStores: Erasable = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  remove: (key) => AsyncStorage.removeItem(key),
};

function filesNamedIn(record: string | null) {
  const paths: string[] = [];
  JSON.parse(record ?? 'null', (field, value: unknown) => {
    if (/path$/i.test(field) && typeof value === 'string') paths.push(value);
    return value;
  });
  return paths;
}

/** It goes by keys and field names, and not by a list of stores, so that a new store is erased with no entry here. */
async function erase(store: Erasable, accountId: string) {
  for (const key of (await store.keys()).filter((each) => each.includes(accountId))) {
    await Promise.allSettled(filesNamedIn(await store.read(key)).map(files.remove));
    await store.remove(key);
  }
}

/** Deletes the account on the server, signs out, and erases what this device holds of it. */
export async function deleteAccount(typedEmail: string) {
  const workspace = currentWorkspace();
  await accountsApi.delete(typedEmail);
  endSession();
  await Promise.allSettled(Object.keys(workspace.getState().sources).map((id) => forgetSource(workspace, id)));
  for (const store of [records, accountStores]) await erase(store, workspace.accountId);
}
