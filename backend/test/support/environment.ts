import { tmpdir } from 'node:os';

/** Valid settings. Each test server replaces the addresses and the folder with its own. */
export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/mynah',
  PUBLIC_URL: 'http://localhost',
  SECRET_KEY: 'a-key-for-tests-and-for-nothing-else',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Mynah <hello@mynah.test>',
  DATA_DIR: tmpdir(),
  DATABASE_CONNECTIONS: '5',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
};
