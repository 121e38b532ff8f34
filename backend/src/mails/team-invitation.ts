import type { TeamInvitation } from '@mynah/core/api/team';
import { composeMail } from './layout';

const ROLES = {
  editor: 'an editor, to record, edit and publish its episodes',
  viewer: 'a viewer, to see its analytics',
};

export const teamInvitationMail = ({ to, title, host, role, url }: TeamInvitation & Record<'to' | 'url', string>) =>
  composeMail({
    to,
    subject: `You’re invited to the team of “${title}”`,
    heading: title,
    lead: `${host || 'Its creator'} has invited you to this podcast as ${ROLES[role]}. Sign in to Mynah as ${to} to answer.`,
    focus: { label: 'See the invitation', url },
    footnote: 'If you are new to Mynah, signing in makes your free account. If you would rather not join, do nothing.',
  });
