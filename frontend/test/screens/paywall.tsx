import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { PlanSettings } from '@/components/settings/PlanSettings';
import { usePurchaseUpkeep } from '@/hooks/useBilling';
import { storeBilling } from '@/modules/store-billing';
import { billing } from '@/services/billing/device-billing';
import { useSession } from '@/stores/session';
import { press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { renderPart, setOnline, signIn } from '../support/render';

const IS_APPLE = Platform.OS === 'ios';
const store = IS_APPLE ? 'apple' : 'google';
const PAID = { proof: 'signed', isFinished: false, ...(IS_APPLE && { transactionId: '7' }) };
const FINISHED = IS_APPLE ? [['7']] : [];

const plan = () => useSession.getState().user.plan;

function Settings() {
  usePurchaseUpkeep();
  return <PlanSettings />;
}

function prepare(changes = {}) {
  const user = signIn();
  const native = {
    price: jest.fn(async () => '₹499.00'),
    purchase: jest.fn(async () => PAID),
    purchases: jest.fn(async () => []),
    finish: jest.fn(async () => {}),
    sync: IS_APPLE ? jest.fn(async () => {}) : undefined,
    addListener: jest.fn(() => ({ remove() {} })),
  };
  storeBilling.mockReturnValue(native);
  const status = { user, purchase: null, stores: [store], termsUrl: 'https://example.com/terms', ...changes };
  const purchase = { store, state: 'renewing', activeUntil: '2031-03-15T12:00:00Z' };
  const verified = { ...status, user: { ...user, plan: 'pro' }, purchase };
  answer('GET /billing', () => status);
  const verify = () => answer('POST /billing/purchases', () => Object.assign(status, verified));
  return { user, native, verify };
}

async function openPaywall() {
  await renderPart(<Settings />, { billing });
  await press(/Upgrade to Pro/, 'link');
}

async function purchase() {
  await screen.findByText('₹499.00');
  await press('Purchase Pro');
}

test('cancel, failure and a refused proof leave the user on Free; a verified purchase gives Pro', async () => {
  const { user, native, verify } = prepare();
  await openPaywall();
  await screen.findByText(IS_APPLE ? /Apple Account is charged/ : /Google Play charges/);
  screen.getByRole('link', { name: 'Terms of use' });

  native.purchase.mockRejectedValueOnce({ code: 'purchase_cancelled' }).mockRejectedValueOnce({ code: 'other' });
  answer('POST /billing/purchases', refusal(400, 'purchase_invalid'));
  for (const said of [/was cancelled/, /couldn’t complete/, /doesn’t recognise/]) {
    await purchase();
    await screen.findByText(said);
  }
  expect([plan(), native.finish.mock.calls]).toEqual(['free', []]);

  const claims = verify();
  await purchase();
  await screen.findByText('You have Mynah Pro');
  expect(native.purchase).toHaveBeenLastCalledWith('mynah_pro_monthly', user.id);
  expect(claims.mock.calls[0][0].body).toEqual({ store, proof: 'signed' });
  expect([plan(), native.finish.mock.calls]).toEqual(['pro', FINISHED]);
});

test('a purchase that fails after the Paywall was closed still says so', async () => {
  const { native } = prepare();
  let fail;
  native.purchase.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  await openPaywall();
  await purchase();
  await waitFor(() => expect(native.purchase).toHaveBeenCalled());
  await press('Close');
  await act(async () => fail({ code: 'purchase_blocked' }));
  await screen.findByText(/Check your payment method/);
});

test('a server without this store says so, and offers nothing to buy', async () => {
  prepare({ stores: [IS_APPLE ? 'google' : 'apple'] });
  await openPaywall();
  await screen.findByText(/isn’t set up to sell Pro/);
  expect(screen.queryByRole('button', { name: 'Purchase Pro' })).toBeNull();
});

test('no money moves while the server is out of reach', async () => {
  const { native } = prepare();
  await openPaywall();
  await screen.findByText('₹499.00');
  answer('GET /billing', refusal(503, 'unavailable'));
  await purchase();
  await screen.findByText(/having trouble/);
  expect(native.purchase).not.toHaveBeenCalled();
});

test('a pending purchase gives Pro when the store announces its payment', async () => {
  const { native, verify } = prepare();
  verify();
  native.purchase.mockRejectedValue({ code: 'purchase_pending' });
  await openPaywall();
  await purchase();
  await screen.findByText(/waiting for approval or payment/);
  expect(plan()).toBe('free');

  native.purchases.mockResolvedValue([PAID]);
  await act(async () => native.addListener.mock.calls[0][1]());
  await screen.findByText('You have Mynah Pro');
});

test('a purchase left unreported is claimed at the start, and finished only once verified', async () => {
  const { native, verify } = prepare();
  native.purchases.mockResolvedValue([PAID]);
  const failed = answer('POST /billing/purchases', refusal(503, 'store_unreachable'));
  await renderPart(<Settings />, { billing });
  await waitFor(() => expect(failed).toHaveBeenCalled());
  await setOnline(false);
  expect(native.finish).not.toHaveBeenCalled();

  verify();
  await setOnline(true);
  await screen.findByText('You have Mynah Pro');
  expect([plan(), native.finish.mock.calls]).toEqual(['pro', FINISHED]);
});

test('Restore says when the purchase is another account’s, and otherwise brings Pro back', async () => {
  const { native, verify } = prepare();
  native.purchases.mockResolvedValue([{ ...PAID, isFinished: true }]);
  answer('POST /billing/purchases', refusal(409, 'purchase_taken'));
  await openPaywall();
  await press('Restore purchase');
  await screen.findByText(/another Mynah account/);
  verify();
  await press('Restore purchase');
  await screen.findByText('You have Mynah Pro');
});

test('after a failed payment the Paywall leads to the store, and sells no second subscription', async () => {
  prepare({ purchase: { store: 'google', state: 'on_hold', activeUntil: null } });
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openPaywall();
  await press('Manage subscription', 'link');
  expect(open).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  expect(screen.queryByRole('button', { name: 'Purchase Pro' })).toBeNull();
});
