import { Platform, Share } from 'react-native';
import type { Sharing } from './context';

export const sharing: Sharing = {
  canShareLinks: true,
  // On phones expo-sharing takes local files only.
  async shareLink(url) {
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
