import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code, if the mail carries one. */
  code: string | undefined;
  receivedAt: Date;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  latestTo: (email: string) => ReceivedMail | undefined;
  close: () => Promise<void>;
}

/** An SMTP server on a free local port that keeps what it receives and delivers nothing. */
export async function startInbox(onMail?: (mail: ReceivedMail) => void): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          const code = /^\d{6}\b/.exec(subject)?.[0];
          const mail = { to: address, subject, text, html: html || '', code, receivedAt: new Date() };
          mails.unshift(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  // A sender that is stopped mid-message must not take the inbox with it.
  smtp.on('error', (error) => console.warn(`Inbox: ${error.message}`));
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    latestTo: (email) => mails.find(({ to }) => to === email),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
