export const notifications = {
  title: 'Notifications',
  newEpisodes: 'New episodes',
  hint: 'From shows that have “Notify me” on.',
  onPhones: 'Notifications arrive in the Mynah app for iPhone and Android, not in a browser.',
  noSender: 'This Mynah server isn’t set up to send notifications to this device.',
  denied: 'Notifications are blocked. Allow them for Mynah in this device’s settings.',
  failed: 'This setting may not have reached Mynah.',
};
