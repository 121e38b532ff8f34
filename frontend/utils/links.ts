import { Linking } from 'react-native';
import { toastError } from '@/stores/toast';

/** Opens a web address outside the app. */
export const openLink = (url: string) => void Linking.openURL(url).catch(toastError);
