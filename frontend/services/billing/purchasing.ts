import type { BillingStatus } from '@mynah/core/api/billing';
import { ApiError, isTemporary } from '../api/api-error';
import { billingApi } from '../api/billing';
import { DeviceError } from '../device/device-error';
import type { Billing, Receipt } from './billing';

/** Refusals of a purchase that the server has verified and now follows by itself. */
const isOnRecord = (error: unknown) =>
  error instanceof ApiError && ['purchase_taken', 'purchase_inactive', 'purchase_test'].includes(error.code);

async function claim({ store }: Billing, receipt: Receipt): Promise<BillingStatus> {
  // A receipt that could not be finished is only claimed once more.
  const finish = () => receipt.finish().catch(() => {});
  try {
    const status = await billingApi.claim({ store, proof: receipt.proof });
    await finish();
    return status;
  } catch (error) {
    if (isOnRecord(error)) await finish();
    throw error;
  }
}

/** Null if there is nothing to claim. Fails only if every claim does. */
async function claimAll(billing: Billing, receipts: Receipt[]): Promise<BillingStatus | null> {
  const results = await Promise.allSettled(receipts.map((receipt) => claim(billing, receipt)));
  const best = results.find(({ status }) => status === 'fulfilled') ?? results.at(0);
  if (best?.status === 'rejected') throw best.reason;
  return best?.value ?? null;
}

export async function purchasePro(billing: Billing): Promise<BillingStatus> {
  // No money moves unless the server is there to verify it, and Pro has not been bought on another device.
  const status = await billingApi.status();
  if (status.user.plan === 'pro') return status;
  if (!status.stores.includes(billing.store)) throw new DeviceError('store_not_set_up');

  const receipt = await billing.purchase(status.user.id);
  return claim(billing, receipt).catch((error: unknown) => {
    throw isTemporary(error) ? new DeviceError('purchase_unconfirmed', error) : error;
  });
}

export async function restorePro(billing: Billing): Promise<BillingStatus> {
  const status = await claimAll(billing, await billing.restore());
  if (!status) throw new DeviceError('nothing_to_restore');
  return status;
}

/** Claims what was paid for but never reached the server. */
export async function claimUnfinished(billing: Billing): Promise<BillingStatus | null> {
  const unfinished = (await billing.status()).filter(({ isFinished }) => !isFinished);
  return claimAll(billing, unfinished);
}
