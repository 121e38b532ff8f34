import { writeFile } from 'node:fs/promises';
import { freePort } from '@mynah/dev/free-port';
import { afterEach, expect, test, vi } from 'vitest';
import { loadEnvFile } from '../src/config/env-file';
import { readSettings } from '../src/config/settings';
import { createContext } from '../src/context';
import { createIntegrations } from '../src/integrations/integrations';
import { prepare } from '../src/lifecycle';
import { withScratchFile } from '../src/scratch';
import { TEST_ENVIRONMENT } from './support/environment';

const settingsWith = (changes: object) => readSettings({ ...TEST_ENVIRONMENT, ...changes });

async function prepareWithoutDatabase() {
  const settings = settingsWith({ DATABASE_URL: `postgres://mynah:hush@127.0.0.1:${await freePort()}/mynah` });
  return prepare(createContext(settings, createIntegrations(settings)));
}

afterEach(() => vi.unstubAllEnvs());

test('each missing or wrong setting gets one sentence', () => {
  expect(() => settingsWith({ SECRET_KEY: 'short', PORT: '70000', SMTP_URL: '', TRUSTED_PROXIES: 'yes' })).toThrow(
    [
      'Set PORT to a number from 0 to 65535.',
      'Set SECRET_KEY to 32 or more random characters, such as the output of `openssl rand -hex 32`.',
      'Set SMTP_URL to an address such as smtps://user:password@mail.example.com.',
      'Set TRUSTED_PROXIES to addresses or ranges such as 127.0.0.1,10.0.0.0/8.',
    ].join('\n'),
  );
  expect(() => settingsWith({ PUBLIC_URL: 'mynah.example.com' })).toThrow(/^Set PUBLIC_URL to an address such as/);
});

test('settings are read as people write them', () => {
  const settings = settingsWith({
    PUBLIC_URL: ' https://Mynah.example.com/ ',
    PORT: '',
    TRUSTED_PROXIES: '::1, 10.0.0.0/8',
  });
  expect(settings).toMatchObject({
    publicUrl: 'https://mynah.example.com',
    port: 3000,
    trustedProxies: ['::1', '10.0.0.0/8'],
  });
});

test('a settings file saved by Notepad keeps its first line, and the environment comes before it', async () => {
  vi.stubEnv('S3_BUCKET', undefined).stubEnv('PORT', '80');
  await withScratchFile(async (path) => {
    await writeFile(path, '\uFEFFS3_BUCKET=media\r\nPORT=3000\r\n');
    loadEnvFile(path);
  });
  expect([process.env.S3_BUCKET, process.env.PORT]).toEqual(['media', '80']);
});

test('an unreachable database is named without its password, with what to do', async () => {
  await expect(prepareWithoutDatabase()).rejects.toThrow(
    /^Cannot use PostgreSQL at 127\.0\.0\.1:\d+\/mynah .* set DATABASE_URL/,
  );
});

test('a missing ffmpeg says what to install', async () => {
  vi.stubEnv('PATH', import.meta.dirname);
  await expect(prepareWithoutDatabase()).rejects.toThrow(/^ffmpeg was not found: install/);
});
