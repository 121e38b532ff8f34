import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirm } from '@/stores/confirm';

/** Asks before the screen, or the browser's tab, is left with something unsaved. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
