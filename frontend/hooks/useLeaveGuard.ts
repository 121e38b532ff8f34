import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/locales';
import { confirm, useConfirm } from '@/stores/confirm';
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

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('forms.discardTitle'),
    message: i18n.t('forms.discardMessage'),
    confirmLabel: i18n.t('forms.discard'),
    cancelLabel: i18n.t('forms.keepEditing'),
    destructive: true,
  });

/**
 * Asks before the screen is left with something unsaved. Returns the way to leave after a save, which asks nothing,
 * and goes nowhere if the user has moved on while the save was under way.
 */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  // No state: a quick save leaves before its screen has rendered again.
  const mayLeave = useRef(false);

  function allow(leave: () => void) {
    mayLeave.current = true;
    leave();
  }

  async function ask(leave: () => void) {
    if (mayLeave.current || (await confirmDiscard())) allow(leave);
  }

  usePreventRemove(unsaved, ({ data }) => void ask(() => navigation.dispatch(data.action)));

  const askForBrowser = useEffectEvent(ask);
  useEffect(() => {
    if (Platform.OS === 'web' && unsaved && focused) return guardBrowser((leave) => void askForBrowser(leave));
  }, [focused, unsaved]);

  return function leaveSaved(leave: () => void) {
    if (!navigation.isFocused()) return;
    useConfirm.getState().question?.answer(false);
    allow(leave);
  };
}
