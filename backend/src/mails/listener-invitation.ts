import { composeMail } from './layout';

type Invitation = Record<'to' | 'title' | 'host' | 'showUrl' | 'feedUrl', string>;

export const listenerInvitationMail = ({ to, title, host, showUrl, feedUrl }: Invitation) =>
  composeMail({
    to,
    subject: `You’re invited to listen to “${title}”`,
    heading: title,
    lead: `${host || 'Its creator'} has invited you to this private podcast. Sign in to Mynah as ${to} to hear it.`,
    focus: { label: 'Listen in Mynah', url: showUrl },
    address: { label: 'Or add this feed to any podcast app', url: feedUrl },
    footnote: 'The feed is yours alone, so please keep it to yourself. If you would rather not listen, do nothing.',
  });
