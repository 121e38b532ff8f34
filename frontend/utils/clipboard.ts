import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/locales';
import { toast, toastError } from '@/stores/toast';

/** Copies text, and says whether that worked. */
export async function copyText(text: string, confirmation: string = i18n.t('common.copied')) {
  if (await setStringAsync(text)) toast(confirmation);
  else toastError({ code: 'unknown' });
}
