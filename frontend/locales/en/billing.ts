export const billing = {
  plan: 'Plan',
  upgrade: 'Upgrade to Pro',
  upgradeHint: 'More episodes, AI show notes, analytics and a team',
  started: 'You have Mynah Pro',
  startedHint: 'It covers every podcast that you own.',
  ownersPlan: 'A podcast has its owner’s plan. Ask the owner of this one to upgrade.',
  perMonth: 'a month',
  renews: 'Renews until you cancel',
  purchase: 'Purchase Pro',
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  inPhoneApp: 'Pro is bought in the Mynah phone app. Sign in there as {{email}}, and Pro works here too.',
  notOnSale:
    'Pro is bought in the Mynah phone app, but this server doesn’t sell it yet. Whoever runs it can give you Pro.',
  renewalTerms: {
    apple:
      'Your Apple Account is charged now and every month, unless you cancel in the App Store at least 24 hours before the month ends. Pro covers the podcasts that you own.',
    google:
      'Google Play charges you now and every month, until you cancel there. You keep Pro to the end of the month paid for. Pro covers the podcasts that you own.',
  },
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  granted: 'Pro was given to this account.',
  grantedUntil: 'Pro was given to this account until {{date}}.',
  states: {
    renewing: 'Your subscription renews on {{date}}.',
    ending: 'Your subscription is cancelled. Pro lasts until {{date}}.',
    grace: 'Your last payment failed. Update it by {{date}} to keep Pro.',
    on_hold: 'Your last payment failed. Update it in the store, and Pro comes back.',
    paused: 'Your subscription is paused. Resume it in the store, and Pro comes back.',
    pending: 'The store is waiting for your payment. Pro starts when it arrives.',
    ended: 'Your subscription has ended.',
  },
};
