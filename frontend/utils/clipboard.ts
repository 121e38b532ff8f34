import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/locales';
import { toast, toastError } from '@/stores/toast';

/** Copies text, and says whether that worked. */
export async function copyText(text: string) {
  if (await setStringAsync(text)) toast(i18n.t('common.copied'));
  else toastError({ code: 'unknown' });
}
