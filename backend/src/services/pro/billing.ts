import { STORE_NAMES, type BillingStatus, type PurchaseClaim } from '@mynah/core/api/billing';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import { ApiError } from '../../errors';
import { proEndOf } from './entitlements';
import { isBarredTest, queuePurchaseCheck, refreshPurchase, requireStore } from './purchases';
import { presentUser } from '../accounts/users';

export async function readBillingStatus(ctx: Context, userId: string): Promise<BillingStatus> {
  const user = await ctx.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const purchase = await ctx.db
    .selectFrom('purchases')
    .select(['store', 'state', 'activeUntil'])
    .where('userId', '=', userId)
    .where('state', '<>', 'ended')
    .orderBy('activeUntil', (order) => order.desc().nullsLast())
    .executeTakeFirst();
  return {
    user: presentUser(ctx, user),
    purchase: purchase ? { ...purchase, activeUntil: purchase.activeUntil?.toISOString() ?? null } : null,
    stores: STORE_NAMES.filter((name) => ctx.integrations.appStores[name]),
    termsUrl: ctx.settings.termsUrl ?? null,
    privacyUrl: ctx.settings.privacyUrl ?? null,
  };
}

/** Returns only if the purchase is this user's and gives Pro now. Claiming it again does no harm. */
export async function claimPurchase(ctx: Context, user: UserRow, { store, proof }: PurchaseClaim): Promise<void> {
  const id = await requireStore(ctx, store).identify(proof);
  const found = id ? await refreshPurchase(ctx, { store, id }, user.id) : undefined;
  if (!found?.purchase) throw new ApiError(400, 'purchase_invalid', 'The store knows of no such purchase of Pro.');

  const { purchase, record } = found;
  if (record.needsAcknowledging && purchase.activeUntil) await queuePurchaseCheck(ctx, purchase);
  if (purchase.userId !== user.id) throw new ApiError(409, 'purchase_taken', 'This purchase is another account’s.');
  if (isBarredTest(ctx, record, user.email)) {
    throw new ApiError(409, 'purchase_test', 'Test purchases give this account no Pro.');
  }
  if (purchase.state === 'pending') throw new ApiError(409, 'purchase_pending', 'This purchase is not paid for yet.');
  if (proEndOf(purchase) <= ctx.now().getTime()) {
    throw new ApiError(409, 'purchase_inactive', 'This purchase has expired, is on hold or was refunded.');
  }
}
