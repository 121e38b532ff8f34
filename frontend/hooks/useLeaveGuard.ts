import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirm } from '@/stores/confirm';

/** The router cannot hold up the browser's own Back button or a closing tab, so the browser is asked to. */
function guardBrowser(ask: (leave: () => void) => void) {
  const guard = new AbortController();
  const { signal } = guard;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });

  function holdBack(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    const { key } = event.destination;
    ask(() => window.navigation.traverseTo(key));
  }
  if ('navigation' in window) window.navigation.addEventListener('navigate', holdBack, { signal });
  return () => guard.abort();
}

/** Asks before the screen is left with something unsaved. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const discarded = useRef(false);

  async function ask(leave: () => void) {
    discarded.current ||= await confirm({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      destructive: true,
    });
    if (discarded.current) leave();
  }

  usePreventRemove(unsaved, ({ data }) => void ask(() => navigation.dispatch(data.action)));

  const askForBrowser = useEffectEvent(ask);
  useEffect(() => {
    if (Platform.OS === 'web' && unsaved && focused) return guardBrowser((leave) => void askForBrowser(leave));
  }, [focused, unsaved]);
}
