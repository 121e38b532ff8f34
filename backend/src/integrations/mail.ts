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

export function smtpMail({ smtpUrl, mailFrom }: Settings): Mail {
  // Someone is waiting for a sign-in code, so a silent server must fail in seconds, not nodemailer's minutes.
  const patience = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 20 * SECOND };
  const transport = nodemailer.createTransport({ url: smtpUrl, ...patience });
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
