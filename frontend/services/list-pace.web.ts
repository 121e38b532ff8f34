import { InteractionManager } from 'react-native';

const SLICE_MS = 16;

/**
 * react-native-web draws a list's further rows only once the browser calls itself idle, which on a busy device it may
 * never do: the list then ends after its first rows. Given a deadline, it uses a timer instead.
 */
export function keepListsGrowing() {
  InteractionManager.setDeadline(SLICE_MS);
}
