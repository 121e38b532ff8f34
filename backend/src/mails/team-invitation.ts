import type { TeamInvitation } from '@mynah/core/api/team';
import { composeMail } from './layout';
import type { Reader } from './reader';

export function teamInvitationMail(reader: Reader, { title, host, role, url }: TeamInvitation & { url: string }) {
  const { label, ...words } = reader.words.teamInvitation(title, host, reader.to, role);
  return composeMail(reader, { ...words, heading: title, focus: { label, url } });
}
