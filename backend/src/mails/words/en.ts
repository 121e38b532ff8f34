const ROLES = {
  editor: 'an editor, to record, edit and publish its episodes',
  viewer: 'a viewer, to see its analytics',
};

export const en = {
  signInCode: (code: string, minutes: number) => ({
    subject: `${code} is your Mynah code`,
    heading: 'Your sign-in code',
    lead: `Type this code in Mynah. It works once, in the next ${minutes} minutes.`,
    footnote: 'If you did not ask for it, you can ignore this mail. Nobody can sign in without the code.',
  }),
  listenerInvitation: (title: string, host: string, to: string) => ({
    subject: `You’re invited to listen to “${title}”`,
    lead: `${host || 'Its creator'} has invited you to this private podcast. Sign in to Mynah as ${to} to hear it.`,
    label: 'Listen in Mynah',
    feedLabel: 'Or add this feed to any podcast app',
    footnote: 'The feed is yours alone, so please keep it to yourself. If you would rather not listen, do nothing.',
  }),
  teamInvitation: (title: string, host: string, to: string, role: keyof typeof ROLES) => ({
    subject: `You’re invited to the team of “${title}”`,
    lead: `${host || 'Its creator'} has invited you to this podcast as ${ROLES[role]}. Sign in to Mynah as ${to} to answer.`,
    label: 'See the invitation',
    footnote: 'If you are new to Mynah, signing in makes your free account. If you would rather not join, do nothing.',
  }),
  publishingFailed: (title: string, podcastTitle: string) => ({
    subject: `“${title}” could not be published`,
    heading: 'Your episode did not go out',
    lead: `“${title}” was due in ${podcastTitle}, but it had no merged audio. Merge it in the Studio, then publish or schedule it again.`,
    label: 'Open the episode',
    footnote: 'Your recordings and notes are safe, and listeners have seen nothing.',
  }),
  takedown: (title: string, isEpisode: boolean) => ({
    subject: `“${title}” was taken down`,
    heading: `Your ${isEpisode ? 'episode' : 'show'} was taken down`,
    lead: `A moderator reviewed “${title}” and removed it from Mynah. Listeners can no longer find or play it.`,
    label: 'Open your podcasts',
    footnote: 'It cannot be restored from the app. The rest of your account is as it was.',
  }),
};
