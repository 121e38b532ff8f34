import { composeMail } from './layout';
import type { Reader } from './reader';

type Invitation = Record<'title' | 'host' | 'showUrl' | 'feedUrl', string>;

export function listenerInvitationMail(reader: Reader, { title, host, showUrl, feedUrl }: Invitation) {
  const { label, feedLabel, ...words } = reader.words.listenerInvitation(title, host, reader.to);
  return composeMail(reader, {
    ...words,
    heading: title,
    focus: { label, url: showUrl },
    address: { label: feedLabel, url: feedUrl },
  });
}
