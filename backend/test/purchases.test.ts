import { randomUUID } from 'node:crypto';
import { STORE_NAMES } from '@mynah/core/api/billing';
import { afterAll, describe, expect, test } from 'vitest';
import { endPro, grantPro } from '../src/admin/plan';
import { DAY, HOUR, MINUTE } from '../src/time';
import { startAppStores } from './support/app-stores';
import { createChain } from './support/apple-chain';
import { refusal } from './support/client';
import { useServer } from './support/server';

const stores = await startAppStores();
afterAll(stores.close);
const server = useServer({
  env: { ...stores.env, STORE_TESTERS: 'Apple@example.com, google@example.com', LOG_LEVEL: 'silent' },
});

const planOf = async (buyer) => (await buyer.get('/me')).body.plan;
const purchaseOf = async (buyer) => (await buyer.get('/billing')).body.purchase;
const sell = (buyer, details = {}) => stores.sell(server.clock.now(), { accountId: buyer?.user.id, ...details });

function counterAt(store) {
  const report = (buyer, proof) => buyer.post('/billing/purchases', { store, proof });
  const claim = async (buyer, sale) => report(buyer, await stores[store].proofOf(sale));

  async function subscribe() {
    const buyer = await server.signIn();
    const sale = sell(buyer);
    expect(await claim(buyer, sale)).toMatchObject({ status: 200, body: { user: { plan: 'pro' } } });
    return { buyer, sale };
  }

  async function announce(sale, change = {}) {
    expect((await stores[store].notify(server.guest, Object.assign(sale, change))).status).toBe(204);
    await server.runJobs();
  }

  return { report, claim, subscribe, announce };
}

async function wait(ms) {
  server.clock.advance(ms);
  await server.runJob('checkDuePurchases');
  await server.runJobs();
}

describe.each(STORE_NAMES)('%s', (store) => {
  const { report, claim, subscribe, announce } = counterAt(store);

  test('a purchase gives Pro for as long as the store says, whatever the app reports', async () => {
    const { buyer, sale } = await subscribe();
    const boast = { store, proof: await stores[store].proofOf(sale), plan: 'pro', proExpiresAt: '2099-01-01' };
    expect((await buyer.post('/billing/purchases', boast)).body).toMatchObject({
      user: { proExpiresAt: new Date(sale.paidUntil + HOUR).toISOString() },
      purchase: { store, state: 'renewing', activeUntil: new Date(sale.paidUntil).toISOString() },
      stores: ['apple', 'google'],
    });
  });

  test.each([
    ['another app’s', { appId: 'org.example.other' }, refusal(400, 'purchase_invalid')],
    ['another product’s', { productId: 'stickers' }, refusal(400, 'purchase_invalid')],
    ['an expired', { state: 'expired', paidUntil: Date.now() - DAY }, refusal(409, 'purchase_inactive')],
    ['a run-out', { state: 'ending', paidUntil: Date.now() - MINUTE }, refusal(409, 'purchase_inactive')],
    ['a sandbox', { isTest: true }, refusal(409, 'purchase_test')],
  ])('%s purchase gives no Pro, claimed or announced', async (_, details, refused) => {
    const buyer = await server.signIn();
    const sale = sell(buyer, details);
    expect(await claim(buyer, sale)).toMatchObject(refused);
    await announce(sale);
    expect(await planOf(buyer)).toBe('free');
  });

  test('a made-up purchase gives no Pro', async () => {
    const buyer = await server.signIn();
    const selfSigned = await stores.apple.proofOf(sell(buyer), await createChain());
    for (const proof of ['made-up', 'a.b.c', '..', `x/../${sell(buyer).id}`, selfSigned]) {
      expect(await report(buyer, proof)).toMatchObject(refusal(400, 'purchase_invalid'));
    }
    expect(await planOf(buyer)).toBe('free');
  });

  test('a sandbox purchase counts for the testers whom the operator names', async () => {
    const tester = await server.signIn(`${store}@example.com`);
    expect((await claim(tester, sell(tester, { isTest: true }))).body.user.plan).toBe('pro');
  });

  test('a purchase is one account’s, until that account is deleted', async () => {
    const [buyer, other, third] = [await server.signIn(), await server.signIn(), await server.signIn()];
    const sale = sell(buyer);
    expect(await claim(other, sale)).toMatchObject(refusal(409, 'purchase_taken'));
    expect([await planOf(buyer), await planOf(other)]).toEqual(['pro', 'free']);

    await server.ctx.db.deleteFrom('users').where('id', '=', buyer.user.id).execute();
    await Promise.all([claim(other, sale), claim(third, sale)]);
    expect([await planOf(other), await planOf(third)].sort()).toEqual(['free', 'pro']);
  });

  test('a refund ends Pro, and the proof from before it does not bring it back', async () => {
    const { buyer, sale } = await subscribe();
    const proof = await stores[store].proofOf(sale);
    const before = { ...sale };
    await announce(sale, { state: 'refunded' });
    expect([await planOf(buyer), await purchaseOf(buyer)]).toEqual(['free', null]);

    expect(await report(buyer, proof)).toMatchObject(refusal(409, 'purchase_inactive'));
    await announce(before);
    expect(await planOf(buyer)).toBe('free');
  });

  test('notifications carry a subscription through renewal, grace, hold, recovery and its end', async () => {
    const email = `${randomUUID()}@example.com`;
    const sale = sell(await server.signIn(email));
    async function after(ms, change?) {
      server.clock.advance(ms);
      if (change) await announce(sale, change);
      const { user, purchase } = (await (await server.signIn(email)).get('/billing')).body;
      return `${user.plan}, ${purchase?.state}`;
    }
    expect(await after(0, {})).toBe('pro, renewing');
    expect(await after(30 * DAY + MINUTE)).toBe('pro, renewing');
    expect(await after(DAY, { paidUntil: sale.paidUntil + 30 * DAY })).toBe('pro, renewing');
    expect(await after(30 * DAY, { state: 'grace', graceUntil: sale.paidUntil + 6 * DAY })).toBe('pro, grace');
    expect(await after(6 * DAY, { state: 'on_hold', graceUntil: undefined })).toBe('free, on_hold');
    expect(await after(0, { state: 'renewing', paidUntil: sale.paidUntil + 37 * DAY })).toBe('pro, renewing');
    expect(await after(DAY, { state: 'ending' })).toBe('pro, ending');
    expect(await after(29 * DAY)).toBe('free, ending');
  });

  test('with no notification, the periodic check finds a renewal and a refund', async () => {
    const { buyer, sale } = await subscribe();
    await server.runJobs();
    sale.paidUntil += 30 * DAY;
    await wait(30 * DAY + 2 * HOUR);
    const later = await server.signIn(buyer.user.email);
    expect(await planOf(later)).toBe('pro');
    sale.state = 'refunded';
    await wait(DAY);
    expect(await planOf(later)).toBe('free');
  });

  test('only the store can notify', async () => {
    const buyer = await server.signIn();
    const forged = await stores[store].notify(server.guest, sell(buyer), { isForged: true });
    expect(forged).toMatchObject(refusal(403, 'forbidden'));
    expect((await stores[store].notify(server.guest)).status).toBe(204);
    await server.runJobs();
    expect(await planOf(buyer)).toBe('free');
  });

  test('a store that is down, or has lost the purchase, takes no Pro away', async () => {
    const { buyer, sale } = await subscribe();
    stores.isDown = true;
    const reply = await claim(buyer, sale);
    stores.isDown = false;
    expect(reply).toMatchObject(refusal(503, 'store_unreachable'));
    sale.appId = 'org.example.other';
    await wait(DAY);
    expect([await planOf(buyer), (await purchaseOf(buyer)).state]).toEqual(['pro', 'renewing']);
  });
});

test('a slow answer from before a refund does not undo it', async () => {
  const { claim, subscribe, announce } = counterAt('apple');
  const { buyer, sale } = await subscribe();
  stores.beforeAnswering = () => {
    stores.beforeAnswering = undefined;
    return announce(sale, { state: 'refunded' });
  };
  expect(await claim(buyer, sale)).toMatchObject(refusal(409, 'purchase_inactive'));
  expect(await planOf(buyer)).toBe('free');
});

test('an Apple Account that subscribes again from another account moves Pro there', async () => {
  const { claim, subscribe } = counterAt('apple');
  const { buyer, sale } = await subscribe();
  const next = await server.signIn();
  await claim(next, Object.assign(sale, { accountId: next.user.id }));
  expect([await planOf(buyer), await planOf(next)]).toEqual(['free', 'pro']);
});

test('Google is acknowledged once a purchase is paid for and has given Pro', async () => {
  const { claim, subscribe, announce } = counterAt('google');
  const buyer = await server.signIn();
  const [pending, nobodys, { sale: paid }] = [sell(buyer, { state: 'pending' }), sell(undefined), await subscribe()];
  expect(await claim(buyer, pending)).toMatchObject(refusal(409, 'purchase_pending'));
  await announce(nobodys);
  expect([pending, nobodys, paid].map((sale) => !!sale.isAcknowledged)).toEqual([false, false, true]);
  expect(await planOf(buyer)).toBe('free');

  await announce(pending, { state: 'renewing' });
  expect([pending.isAcknowledged, await planOf(buyer)]).toEqual([true, 'pro']);
});

test('a Google purchase that replaces another stays with its owner', async () => {
  const { claim, subscribe } = counterAt('google');
  const { buyer, sale } = await subscribe();
  const next = sell(undefined, { replaces: Object.assign(sale, { state: 'expired' }).id });
  expect(await claim(await server.signIn(), next)).toMatchObject(refusal(409, 'purchase_taken'));
  await server.runJobs();
  expect([next.isAcknowledged, await planOf(buyer)]).toEqual([true, 'pro']);
});

test('an operator’s grant and a purchase do not erase each other', async () => {
  const { subscribe, announce } = counterAt('google');
  const { buyer, sale } = await subscribe();
  const { email } = buyer.user;
  await grantPro.run(server.ctx, email, '1');
  server.clock.advance(2 * DAY);
  expect(await planOf(buyer)).toBe('pro');
  expect(await endPro.run(server.ctx, email)).toContain('keeps Pro');

  await grantPro.run(server.ctx, email);
  await announce(sale, { state: 'refunded' });
  expect((await buyer.get('/me')).body).toMatchObject({ plan: 'pro', proExpiresAt: null });
  await endPro.run(server.ctx, email);
  expect(await planOf(buyer)).toBe('free');
});
