import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

const isOnOwnEntry = () => (history.state as { covering?: true } | null)?.covering === true;

/** Going back takes a moment, and the next entry must not be added until it is done. */
let settled = Promise.resolve();

/** Also waits for whatever closes in the same render. */
export const whenHistorySettles = () => Promise.resolve().then(() => settled);

/** While open, the browser's history has a second entry for the same screen, which its Back takes away. */
export function useBackCloses(open: boolean, close: () => void) {
  // Closing can uncover something else that Back should close, which then needs an entry of its own.
  const [backs, setBacks] = useState(0);
  const onBack = useEffectEvent(() => {
    if (isOnOwnEntry()) return;
    close();
    setBacks(backs + 1);
  });

  useEffect(() => {
    if (!open) return;
    const listening = new AbortController();
    void settled.then(() => {
      if (listening.signal.aborted) return;
      history.pushState({ ...history.state, covering: true }, '');
      window.addEventListener('popstate', () => onBack(), { signal: listening.signal });
    });
    return () => {
      listening.abort();
      settled = settled.then(() => {
        if (!isOnOwnEntry()) return;
        history.back();
        return new Promise((resolve) => window.addEventListener('popstate', () => resolve(), { once: true }));
      });
    };
  }, [open, backs]);
}

/**
 * For a screen that such entries will cover. Until its first change of state, the router remembers a screen that was
 * opened by a link or a reload without its key, and would build it anew on going back to it.
 */
export function useKeptThroughBack() {
  const navigation = useNavigation();
  useEffect(() => navigation.setParams(undefined), [navigation]);
}
