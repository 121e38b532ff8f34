export const listeners = {
  email: 'Invite by email',
  emailExample: 'name@example.com',
  hint: 'They can listen in Mynah, or in any podcast app with a feed of their own.',
  invite: 'Send invitation',
  sent: 'Invitation on its way to {{email}}',
  invited: 'Invited',
  invitedWhen: 'Invited {{when}}',
  none: 'No listeners yet',
  noneMessage: 'This podcast is private, so only the people you invite can hear it.',
  copyFeed: 'Copy their feed address',
  resend: 'Send the invitation again',
  revoke: 'Remove access',
  revokeTitle: 'Remove this listener?',
  revokeMessage:
    '{{email}} loses the feed and its episodes at once. Files they have already downloaded stay with them.',
  revoked: 'Listener removed',
};
