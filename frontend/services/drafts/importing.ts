import { LIMITS } from '@mynah/core/limits';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { i18n } from '@/locales';
import { toastError, useToast } from '@/stores/toast';
import { errorMessage } from '@/utils/errors';
import { DeviceError } from '../device/device-error';
import { files } from '../files';
import { extensionOf } from '../files/file-store';
import { destinationOf, dropArrival, estimate, land, noteArrival, whileArriving, type Arrival } from './arrivals';
import type { Draft } from './draft';
import { newId } from './editing';
import { currentWorkspace, draftIn, type Workspace } from './workspace';

type Picked = Pick<DocumentPickerAsset, 'name' | 'size' | 'uri' | 'file'>;

interface ImportOptions {
  /** Files dropped on the page. Without them the document picker opens. */
  dropped?: readonly File[];
}

async function choose(dropped?: readonly File[]): Promise<Picked[]> {
  if (dropped) return dropped.map((file) => ({ name: file.name, size: file.size, uri: '', file }));
  try {
    return (await getDocumentAsync({ type: 'audio/*', multiple: true, base64: false })).assets ?? [];
  } catch (error) {
    toastError(error);
    return [];
  }
}

async function importOne(workspace: Workspace, draft: Draft, picked: Picked) {
  const { name, size } = picked;
  if (size === 0) throw new DeviceError('empty_file');
  if (size && size > LIMITS.uploadBytes) throw new DeviceError('file_too_large');
  const id = newId();
  // iOS chooses its decoder by the extension.
  const extension = extensionOf(name);
  const label = name.slice(0, name.length - extension.length) || name;
  const path = `imports/${id}${extension.toLowerCase()}`;
  const arrival: Arrival = { id, kind: 'upload', path, name, label, ...destinationOf(draft) };
  await whileArriving(id, async () => {
    try {
      await noteArrival(workspace, arrival);
      await files.keep(path, picked);
    } catch (error) {
      await dropArrival(workspace, arrival);
      throw new DeviceError('storage_full', error);
    }
    await land(workspace, arrival, await estimate(path));
  });
  return id;
}

/** Adds audio files to the end of a draft, and returns their segments' ids. Each that is refused is named with the cause. */
export async function importFiles(episodeId: string, { dropped }: ImportOptions = {}): Promise<string[]> {
  const workspace = currentWorkspace();
  const draft = draftIn(workspace, episodeId);
  if (!draft) return [];
  const added: string[] = [];
  const refusals: string[] = [];
  for (const picked of await choose(dropped)) {
    try {
      added.push(await importOne(workspace, draft, picked));
    } catch (error) {
      refusals.push(i18n.t('drafts.notImported', { name: picked.name, reason: errorMessage(error) }));
      useToast.setState({ shown: { message: refusals.join('\n'), failed: true } });
    }
  }
  return added;
}
