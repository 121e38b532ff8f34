export const accountDeletion = {
  open: 'Delete account',
  title: 'Delete your account?',
  losses: {
    podcasts: 'Your podcasts go offline at once, and are erased after {{days}} days.',
    activity: 'Your comments, messages, loves, subscriptions and playlists are erased.',
    device: 'Your drafts and downloads on this device are erased, and you’re signed out everywhere.',
  },
  pro: 'This doesn’t stop payments for Pro. Cancel them in the store where you subscribed.',
  typeEmail: 'This can’t be undone. Type {{email}} to confirm.',
  emailToConfirm: 'Your email, to confirm',
  confirm: 'Delete my account',
  done: 'Your account is deleted',
};
