import nodemailer from 'nodemailer';
import type { Settings } from '../config/settings';
import { SECOND } from '../time';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mail {
  /** Resolves once the mail server has accepted the message. */
  send(message: MailMessage): Promise<void>;
}

/** A mail server's refusal often quotes the recipient, or the name before the @, and errors go to the log. */
function withoutRecipient({ message, code }: NodeJS.ErrnoException, to: string): Error {
  const mailbox = to.slice(0, to.lastIndexOf('@')).toLowerCase();
  const hide = (word: string) => (word.includes('@') || word.toLowerCase().includes(mailbox) ? '[hidden]' : word);
  return Object.assign(new Error(message.replace(/\S+/g, hide)), { code });
}

export function smtpMail({ smtpUrl, mailFrom }: Settings): Mail {
  // Someone is waiting for a sign-in code, so a silent server must fail in seconds, not nodemailer's minutes.
  const patience = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 20 * SECOND };
  const transport = nodemailer.createTransport({ url: smtpUrl, ...patience });
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: mailFrom }).catch((error: Error) => {
        throw withoutRecipient(error, message.to);
      });
    },
  };
}
