import { tmpdir } from 'node:os';
import { LOCAL_ENVIRONMENT } from '@mynah/dev/environment';

/** Valid settings. Each test server replaces the addresses and the folder with its own. */
export const TEST_ENVIRONMENT = {
  ...LOCAL_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/mynah',
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: 'smtp://localhost',
  DATA_DIR: tmpdir(),
  DATABASE_CONNECTIONS: '5',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
};
