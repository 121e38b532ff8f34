/** Local servers that answer as the App Store Server API and the Google Play Developer API are documented to. */
import { randomInt, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { PRO_PRODUCT_ID } from '@mynah/core/api/billing';
import { reservePort } from '@mynah/dev/free-port';
import fastify from 'fastify';
import { jwtVerify } from 'jose';
import { DAY } from '../../src/time';
import { createChain } from './apple-chain';
import { createAppleKey, createServiceAccount } from './keys';

const APP_ID = 'org.example.mynah';

const APPLE_STATUS = { renewing: 1, ending: 1, expired: 2, on_hold: 3, grace: 4, refunded: 5 };

const GOOGLE_STATE = {
  renewing: 'ACTIVE',
  ending: 'CANCELED',
  expired: 'EXPIRED',
  on_hold: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

async function serveApple(app, url, sales) {
  const chain = await createChain();
  const key = createAppleKey();
  await writeFile(`${key.file}.cer`, Buffer.from(chain.root.rawData));

  const proofOf = (sale, signer = chain) =>
    signer.sign({
      bundleId: sale.appId,
      productId: sale.productId,
      environment: sale.isTest ? 'Sandbox' : 'Production',
      originalTransactionId: sale.id,
      expiresDate: sale.paidUntil,
      appAccountToken: sale.accountId?.toUpperCase(),
      revocationDate: sale.state === 'refunded' ? Date.now() : undefined,
    });

  app.get('/:environment/inApps/v1/subscriptions/:id', async ({ params, headers }, reply) => {
    const rules = { issuer: 'the-issuer', audience: 'appstoreconnect-v1', typ: 'JWT', maxTokenAge: '1h' };
    const { payload, protectedHeader } = await jwtVerify(headers.authorization.slice(7), key.publicKey, rules);
    if (protectedHeader.kid !== 'THEKEY') return reply.status(401).send();
    const sale = sales.get(params.id);
    if (!sale || sale.appId !== payload.bid || sale.isTest !== (params.environment === 'sandbox')) {
      return reply.status(404).send({ errorCode: 4040010 });
    }
    const renewal = { autoRenewStatus: sale.state === 'ending' ? 0 : 1, gracePeriodExpiresDate: sale.graceUntil };
    const latest = {
      originalTransactionId: sale.id,
      status: APPLE_STATUS[sale.state],
      signedTransactionInfo: await proofOf(sale),
      signedRenewalInfo: await chain.sign(renewal),
    };
    return { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }] };
  });

  return {
    env: {
      APP_STORE_ISSUER_ID: 'the-issuer',
      APP_STORE_KEY_ID: 'THEKEY',
      APP_STORE_KEY_FILE: key.file,
      APP_STORE_ROOT_FILE: `${key.file}.cer`,
      APP_STORE_URL: `${url}/live/`,
      APP_STORE_SANDBOX_URL: `${url}/sandbox/`,
    },
    proofOf,
    async notify(client, sale?, { isForged = false } = {}) {
      const data = { signedTransactionInfo: sale && (await proofOf(sale)) };
      const signedPayload = await (isForged ? await createChain() : chain).sign({ version: '2.0', data });
      return client.post('/billing/notifications/apple', { signedPayload });
    },
  };
}

function serveGoogle(app, url, sales) {
  const account = createServiceAccount(`${url}/token`, 'https://www.googleapis.com/auth/androidpublisher');
  const token = randomUUID();
  const purchases = '/androidpublisher/v3/applications/:appId/purchases';
  const onRequest = async ({ headers }, reply) => {
    if (!account.accepts(headers.authorization)) return reply.status(401).send();
  };

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_, body) => body);
  app.post('/token', ({ body }) => account.grant(body));

  app.get(`${purchases}/subscriptionsv2/tokens/:id`, { onRequest }, async ({ params }, reply) => {
    const sale = sales.get(params.id);
    if (sale?.appId !== params.appId) return reply.status(400).send({ error: { code: 400 } });
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_STATE[sale.state]}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      lineItems: [{ productId: sale.productId, expiryTime: new Date(sale.graceUntil ?? sale.paidUntil) }],
      linkedPurchaseToken: sale.replaces,
      testPurchase: sale.isTest ? {} : undefined,
      externalAccountIdentifiers: sale.accountId && { obfuscatedExternalAccountId: sale.accountId },
    };
  });

  app.post(`${purchases}/subscriptions/${PRO_PRODUCT_ID}/tokens/:call`, { onRequest }, async ({ params }) => {
    sales.get(params.call.match(/^(.*):acknowledge$/)[1]).isAcknowledged = true;
    return {};
  });

  return {
    env: { PLAY_KEY_FILE: account.file, PLAY_NOTIFICATION_TOKEN: token, PLAY_URL: url },
    proofOf: async (sale) => sale.id,
    notify(client, sale?, { isForged = false } = {}) {
      const kind = sale?.state === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      const content = sale ? { [kind]: { purchaseToken: sale.id } } : { testNotification: { version: '1.0' } };
      const message = { data: btoa(JSON.stringify({ packageName: APP_ID, ...content })) };
      return client.post(`/billing/notifications/google?token=${isForged ? 'guessed' : token}`, { message });
    },
  };
}

export async function startAppStores() {
  const { port, release } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const app = fastify({ forceCloseConnections: true });
  const sales = new Map();
  const apple = await serveApple(app, url, sales);
  const google = serveGoogle(app, url, sales);

  const stores = {
    env: { APP_ID, ...apple.env, ...google.env },
    apple,
    google,
    isDown: false,
    /** Runs once an answer is ready, and holds it back until done. */
    beforeAnswering: undefined as (() => Promise<unknown>) | undefined,
    /** Both stores know the sale, and follow changes to its fields. */
    sell(now: Date, details = {}) {
      const id = String(randomInt(2 ** 47));
      const month = { appId: APP_ID, productId: PRO_PRODUCT_ID, paidUntil: now.getTime() + 30 * DAY };
      return sales.set(id, { id, ...month, state: 'renewing', isTest: false, ...details }).get(id);
    },
    close: () => app.close(),
  };
  app.addHook('onSend', async (_, reply) => {
    await stores.beforeAnswering?.();
    if (stores.isDown) reply.status(503);
  });
  await app.ready();
  await release();
  await app.listen({ host: '127.0.0.1', port });
  return stores;
}
