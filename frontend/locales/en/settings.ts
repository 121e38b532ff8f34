export const settings = {
  appearance: 'Appearance',
  theme: 'Theme',
  themeHint: 'System follows this device’s own setting.',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  language: 'Language',
  deviceLanguage: 'Same as this device',
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your drafts stay on this device, ready for when you sign in again.',
  version: 'Mynah {{version}}',
};
