import { shareAsync } from 'expo-sharing';
import type { Sharing } from './context';

export const sharing: Sharing = {
  canShareLinks: 'share' in navigator,
  async shareLink(url) {
    try {
      await shareAsync(url);
    } catch (error) {
      const dismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!dismissed) throw error;
    }
  },
};
