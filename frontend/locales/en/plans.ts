export const plans = {
  pro: 'Mynah Pro',
  headline: 'Room for your show to grow',
  notNow: 'Not now',
  seePro: 'See Pro',
  reasons: {
    private_podcasts: 'The Free plan includes {{limits.private_podcasts.free}} private podcast.',
    monthly_episodes: 'The Free plan includes {{limits.monthly_episodes.free}} episodes a month for each podcast.',
    scheduled_episodes: 'The Free plan holds {{limits.scheduled_episodes.free}} scheduled episodes at a time.',
    analytics_days: 'The Free plan shows the last {{limits.analytics_days.free}} days.',
    ai: 'Transcripts and show notes by AI come with Pro.',
    advanced_analytics: 'When, where and how people listen comes with Pro.',
    custom_player: 'A player in your own colours comes with Pro.',
    website_link: 'A link to your website comes with Pro.',
    plain_cover: 'A cover without the Mynah mark comes with Pro.',
    team: 'Working with a team comes with Pro.',
  },
  proLimit:
    'A podcast can have {{limits.monthly_episodes.pro}} episodes a month, and that month is full. Schedule this one for another month.',
  benefits: {
    episodes: { title: 'More episodes', detail: '{{limits.monthly_episodes.pro}} a month for each podcast' },
    scheduling: { title: 'Unlimited scheduling', detail: 'Line up a whole season' },
    private: { title: 'Unlimited private podcasts', detail: 'For family, a class or members' },
    ai: { title: 'Transcripts and show notes', detail: 'Written by AI, for you to edit' },
    analytics: { title: 'Advanced analytics', detail: 'Times, places, devices and all your history' },
    brand: { title: 'Your own brand', detail: 'No watermark, your player colours, your website' },
    team: { title: 'A team', detail: 'Invite editors and viewers' },
  },
};
