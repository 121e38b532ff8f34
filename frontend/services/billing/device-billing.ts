import { PRO_PRODUCT_ID } from '@mynah/core/api/billing';
import { Platform } from 'react-native';
import { storeBilling, type NativePurchase } from '@/modules/store-billing';
import { DeviceError } from '../device/device-error';
import type { Billing, Receipt } from './billing';

const OUTCOMES = ['purchase_cancelled', 'purchase_pending', 'purchase_blocked'] as const;

const failWith = (otherwise: DeviceError['code']) => (error: { code?: string }) => {
  throw new DeviceError(OUTCOMES.find((code) => code === error.code) ?? otherwise, error);
};

const receiptOf = ({ proof, isFinished, transactionId }: NativePurchase): Receipt => ({
  proof,
  isFinished,
  async finish() {
    if (transactionId) await storeBilling().finish?.(transactionId);
  },
});

const status = () =>
  storeBilling()
    .purchases(PRO_PRODUCT_ID)
    .then((purchases) => purchases.map(receiptOf), failWith('store_unreachable'));

export const billing: Billing = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  getOffer: () =>
    storeBilling()
      .price(PRO_PRODUCT_ID)
      .then((price) => ({ price }), failWith('store_unreachable')),
  purchase: (accountId) =>
    storeBilling().purchase(PRO_PRODUCT_ID, accountId).then(receiptOf, failWith('purchase_failed')),
  async restore() {
    await storeBilling().sync?.().catch(failWith('store_unreachable'));
    return status();
  },
  status,
  onChange(listener) {
    const listening = storeBilling().addListener('onChange', listener);
    return () => listening.remove();
  },
};
