import type { Context } from '../context';
import type { PurchaseKey } from '../db/tables/purchases';
import { queuePurchaseCheck, refreshPurchase, requireStore } from '../services/pro/purchases';
import { DAY, earlier } from '../time';

/** A wrong setting also makes a store deny a purchase, so the time already paid for is left to run out. */
async function letRunOut({ db, now }: Context, { store, id }: PurchaseKey): Promise<void> {
  await db
    .updateTable('purchases')
    .set((eb) => ({
      checkedAt: now(),
      state: eb
        .case()
        .when('activeUntil', '>', now())
        .then(eb.ref('state'))
        .else('ended' as const)
        .end(),
    }))
    .where('store', '=', store)
    .where('id', '=', id)
    .execute();
}

export async function checkPurchase(ctx: Context, key: PurchaseKey): Promise<void> {
  const found = await refreshPurchase(ctx, key);
  if (!found) return letRunOut(ctx, key);
  // Google refunds what is not acknowledged within three days, which is right for a purchase that gave nobody Pro.
  if (found.record.needsAcknowledging && found.purchase?.activeUntil) {
    await requireStore(ctx, key.store).acknowledge?.(key.id);
  }
}

/** Makes up for notifications that never came: a purchase is asked about daily, and when its time has run out. */
export async function checkDuePurchases(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('purchases')
    .select(['store', 'id'])
    .where('state', '<>', 'ended')
    .where((eb) => eb('checkedAt', '<=', earlier(ctx.now(), DAY)).or('activeUntil', '<=', ctx.now()))
    .execute();
  for (const key of due.filter(({ store }) => ctx.integrations.appStores[store])) await queuePurchaseCheck(ctx, key);
}
