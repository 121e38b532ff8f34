import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab and history entry after the screen in front. */
export function usePageTitle(title: string) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === 'web' && focused) document.title = t('common.pageTitle', { title });
  }, [focused, t, title]);
}
