import type { User } from '@mynah/core/api/accounts';
import { Appearance } from 'react-native';

/** Makes what the platform draws (keyboards, pickers, scroll bars) follow the chosen theme. */
export function applyToPlatform(theme: User['theme']) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
