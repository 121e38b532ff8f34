export const library = {
  title: 'Library',
  subscriptions: 'Subscriptions',
  guestTitle: 'Keep what you love',
  guestMessage: 'Sign in to subscribe to shows, make playlists and download episodes.',
  noSubscriptions: 'No subscriptions yet',
  noSubscriptionsMessage: 'Subscribe to a show to keep it here and hear of each new episode.',
  yourShows: 'Your shows',
  notifyMe: 'Notify me',
  notifyOf: 'Notify me of new episodes of {{show}}',
};
