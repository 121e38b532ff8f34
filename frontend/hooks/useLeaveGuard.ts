import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirm } from '@/stores/confirm';
import { holdBrowserBack } from '@/utils/browser-back';

/** The router cannot hold up the browser's own Back button or a closing tab, so the browser is asked to. */
function guardBrowser(ask: (leave: () => void) => void) {
  const holdTab = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', holdTab);
  const releaseBack = holdBrowserBack(ask);
  return () => {
    window.removeEventListener('beforeunload', holdTab);
    releaseBack?.();
  };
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

  // A quick save can leave before its screen has rendered as saved, so the decision waits for the next render.
  const [held, hold] = useState<{ leave: () => void }>();
  usePreventRemove(unsaved, ({ data }) => hold({ leave: () => navigation.dispatch(data.action) }));
  const decide = useEffectEvent((leave: () => void) => (unsaved ? void ask(leave) : leave()));
  useEffect(() => {
    if (held) decide(held.leave);
  }, [held]);

  const askForBrowser = useEffectEvent(ask);
  useEffect(() => {
    if (Platform.OS === 'web' && unsaved && focused) return guardBrowser((leave) => void askForBrowser(leave));
  }, [focused, unsaved]);
}
