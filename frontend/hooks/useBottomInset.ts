import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const BottomInsetContext = createContext<number | null>(null);

/** The room that content leaves at its end, to scroll clear of the home indicator and of what the shell floats there. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return use(BottomInsetContext) ?? bottom;
}
