/** What a device or a notification says only names a purchase. Its state always comes from asking the store. */
import { idSchema } from '@mynah/core/api/common';
import { sql } from 'kysely';
import { transaction, type Context } from '../../context';
import type { PurchaseKey, PurchaseRow } from '../../db/tables/purchases';
import { ApiError } from '../../errors';
import type { StoreRecord } from '../../integrations/app-stores/app-store';
import { enqueue } from '../../jobs/queue';
import { changeEntitlements } from './entitlements';

const GIVES_PRO: StoreRecord['state'][] = ['renewing', 'ending', 'grace'];

export function requireStore(ctx: Context, name: PurchaseKey['store']) {
  const store = ctx.integrations.appStores[name];
  if (!store) throw new ApiError(409, 'store_not_set_up', 'This server is not set up for purchases from that store.');
  return store;
}

export const queuePurchaseCheck = (ctx: Context, { store, id }: PurchaseKey) =>
  enqueue(ctx, 'checkPurchase', { store, id }, { key: `${store}:${id}`, priority: 1 });

/** Anyone with a test build can buy in a sandbox for nothing, so only the operator's testers may. */
export const isBarredTest = (ctx: Context, { isTest }: StoreRecord, email: string) =>
  isTest && !ctx.settings.storeTesters.includes(email);

const findPurchase = (ctx: Context, { store, id }: PurchaseKey) =>
  ctx.db.selectFrom('purchases').selectAll().where('store', '=', store).where('id', '=', id).executeTakeFirst();

/** The first of these that is an account. One that has been deleted leaves its purchase to the next. */
async function firstAccount(ctx: Context, candidates: (string | undefined)[]) {
  const ids = candidates.flatMap((id) => idSchema.safeParse(id).data ?? []);
  if (ids.length === 0) return undefined;
  const users = await ctx.db.selectFrom('users').select(['id', 'email']).where('id', 'in', ids).execute();
  return users.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).at(0);
}

interface Answer {
  record: StoreRecord;
  askedAt: Date;
  claimantId?: string;
}

async function saveAnswer(tx: Context, key: PurchaseKey, { record, askedAt, claimantId }: Answer) {
  await sql`select pg_advisory_xact_lock(hashtext('mynah.purchase'), hashtext(${key.id}))`.execute(tx.db);
  const known = await findPurchase(tx, key);
  // An answer that was slow to arrive must not undo a newer one.
  if (known && known.checkedAt > askedAt) return known;

  const replaced = record.replaces ? await findPurchase(tx, { ...key, id: record.replaces }) : undefined;
  const owner = await firstAccount(tx, [record.accountId, known?.userId, replaced?.userId, claimantId]);
  if (!owner) return undefined;

  const state = isBarredTest(tx, record, owner.email) ? 'ended' : record.state;
  const activeUntil = GIVES_PRO.includes(state) ? (record.endsAt ?? null) : null;
  const row: PurchaseRow = { store: key.store, id: key.id, userId: owner.id, state, activeUntil, checkedAt: askedAt };
  await changeEntitlements(tx, [owner.id, known?.userId ?? owner.id], ({ db }) =>
    db
      .insertInto('purchases')
      .values(row)
      .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet(row))
      .execute(),
  );
  if (replaced?.activeUntil) await queuePurchaseCheck(tx, replaced);
  return row;
}

/**
 * Asks the store about a purchase, and settles its owner's plan. The owner is the account that it was bought in, or
 * failing that the first to claim it. Undefined if the store does not know it; `purchase` is missing if nobody owns it.
 */
export async function refreshPurchase(ctx: Context, key: PurchaseKey, claimantId?: string) {
  const store = requireStore(ctx, key.store);
  const askedAt = ctx.now();
  const record = await store.lookUp(key.id).catch((cause: unknown) => {
    throw new ApiError(503, 'store_unreachable', 'The store could not be asked about this purchase.', { cause });
  });
  if (!record) return undefined;
  return { record, purchase: await transaction(ctx, (tx) => saveAnswer(tx, key, { record, askedAt, claimantId })) };
}
