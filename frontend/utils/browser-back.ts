import { Platform } from 'react-native';

type Holder = (goOn: () => void) => void;

const holders: Holder[] = [];

/**
 * Has the browser's own Back button call `holder` instead, until the returned function is called. Only the latest
 * holder is called. A browser allows this once after each tap or key, so nobody can be trapped.
 */
export function holdBrowserBack(holder: Holder) {
  if (Platform.OS !== 'web' || !('navigation' in window)) return undefined;

  function hold(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    if (event.defaultPrevented || holders.at(-1) !== holder) return;
    event.preventDefault();
    const { key } = event.destination;
    holder(() => window.navigation.traverseTo(key));
  }

  holders.push(holder);
  window.navigation.addEventListener('navigate', hold);
  return () => {
    holders.splice(holders.indexOf(holder), 1);
    window.navigation.removeEventListener('navigate', hold);
  };
}
