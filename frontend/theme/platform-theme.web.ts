import type { User } from '@mynah/core/api/accounts';

export function applyToPlatform(theme: User['theme']) {
  const colorScheme = theme === 'system' ? '' : theme;
  document.documentElement.style.colorScheme = colorScheme;
  // public/theme.js reads this before the next first paint.
  localStorage.setItem('mynah.color-scheme', colorScheme);
}
