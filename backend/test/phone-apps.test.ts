import { createRequire } from 'node:module';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../src/config/settings';
import { createAppStores } from '../src/integrations/app-stores/create-app-stores';
import { refusal } from './support/client';
import { TEST_ENVIRONMENT } from './support/environment';
import { createAppleKey } from './support/keys';
import { useServer } from './support/server';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = useServer({ env: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase() } });

test('the server vouches for the app that the app config builds, and for the same links', async () => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://mynah.example.com/');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { ios, android } = createRequire(import.meta.url)('../../frontend/app.config.js')({ projectRoot: '.' });
  const links = android.intentFilters.flatMap(({ data }) => data);
  expect(ios.associatedDomains).toEqual([`applinks:${links[0].host}`]);
  expect(links[0]).toMatchObject({ scheme: 'https', host: 'mynah.example.com' });

  const read = async (name) => (await server.guest.get(`${server.url}/.well-known/${name}`)).body;
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    {
      appIDs: [`TEAM123456.${ios.bundleIdentifier}`],
      components: links.map(({ pathPrefix }) => ({ '/': `${pathPrefix}*` })),
    },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: android.package, sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('a server with no store says so, and takes no purchase', async () => {
  const buyer = await server.signIn();
  expect((await buyer.get('/billing')).body).toMatchObject({ stores: [], purchase: null });
  const reply = await buyer.post('/billing/purchases', { store: 'google', proof: 'anything' });
  expect(reply).toMatchObject(refusal(409, 'store_not_set_up'));
});

test('a store that is half set up stops the start', () => {
  const start = (env) => () => createAppStores(readSettings({ ...TEST_ENVIRONMENT, ...env }));
  const { file } = createAppleKey();
  const keys = { APP_STORE_ISSUER_ID: 'issuer', APP_STORE_KEY_ID: 'key', APP_STORE_KEY_FILE: file };
  expect(start(keys)).toThrow('Set APP_STORE_ROOT_FILE to go with');
  expect(start({ ...keys, APP_STORE_ROOT_FILE: file })).toThrow('AppleRootCA-G3.cer');
});
