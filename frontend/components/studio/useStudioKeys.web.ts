import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { StudioKeys } from './useStudioKeys';

const TYPING = 'textarea, input:not([type="range"])';

function actionOf({ key, code, ctrlKey, metaKey, shiftKey, altKey }: KeyboardEvent) {
  if (altKey) return undefined;
  if (key === 'Escape') return 'leave';
  if (!ctrlKey && !metaKey) return key === ' ' ? 'play' : undefined;
  // On a keyboard of another script, a shortcut is where its Latin letter would be.
  const letter = /^[ -~]$/.test(key) ? key.toUpperCase() : code.replace('Key', '');
  if (letter === 'Z') return shiftKey ? 'redo' : 'undo';
  return letter === 'Y' && ctrlKey ? 'redo' : undefined;
}

export function useStudioKeys(keys: StudioKeys) {
  const onScreen = useIsFocused();

  const onKey = useEffectEvent((event: KeyboardEvent, tabbedTo: Element | undefined) => {
    const action = actionOf(event);
    const act = action && keys[action];
    const target = event.target as Element;
    if (!act || document.querySelectorAll('[aria-modal]').length > keys.sheets) return;
    if (action !== 'leave' && target.matches(TYPING)) return;
    // Space presses a button that was reached by keyboard, but never repeats one that was just clicked.
    if (action === 'play' && target === tabbedTo && !target.matches('[role="slider"], [role="region"], input')) return;
    event.preventDefault();
    event.stopPropagation();
    if (action !== 'play' || !event.repeat) act();
  });

  useEffect(() => {
    if (!onScreen) return;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let tabbedTo: Element | undefined;
    window.addEventListener(
      'focusin',
      () => (tabbedTo = document.querySelector(':focus-visible') ?? undefined),
      options,
    );
    window.addEventListener('keydown', (event) => onKey(event, tabbedTo), options);
    return () => listening.abort();
  }, [onScreen]);
}
