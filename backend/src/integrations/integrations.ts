import type { Settings } from '../config/settings';
import { smtpMail, type Mail } from './mail';

/** Everything outside this process that the server talks to, PostgreSQL aside. */
export interface Integrations {
  mail: Mail;
}

export const createIntegrations = (settings: Settings): Integrations => ({
  mail: smtpMail(settings),
});
