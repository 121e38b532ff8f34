import { transaction, type Context } from '../../context';
import type { PurchaseRow } from '../../db/tables/purchases';
import { HOUR } from '../../time';

/** A store renews at about the end of the month paid for. Pro holds while word of that is on its way. */
const RENEWAL_LEEWAY_MS = HOUR;

/** When the Pro that a purchase gives runs out, in milliseconds since 1970. Zero if it gives none. */
export const proEndOf = ({ state, activeUntil }: Pick<PurchaseRow, 'state' | 'activeUntil'>) =>
  activeUntil ? activeUntil.getTime() + (state === 'renewing' ? RENEWAL_LEEWAY_MS : 0) : 0;

async function settlePlan({ db }: Context, userId: string): Promise<void> {
  const grants = await db.selectFrom('proGrants').selectAll().where('userId', '=', userId).execute();
  const purchases = await db.selectFrom('purchases').selectAll().where('userId', '=', userId).execute();
  const grantEnds = grants.map(({ expiresAt }) => expiresAt?.getTime() ?? Infinity);
  const end = Math.max(0, ...grantEnds, ...purchases.map(proEndOf));
  await db
    .updateTable('users')
    .set({ plan: end > 0 ? 'pro' : 'free', proExpiresAt: end > 0 && end < Infinity ? new Date(end) : null })
    .where('id', '=', userId)
    .execute();
}

/** Changes these users' grants or purchases, and gives each the plan of whichever now lasts longest. */
export function changeEntitlements(ctx: Context, userIds: string[], change: (tx: Context) => Promise<unknown>) {
  return transaction(ctx, async (tx) => {
    await tx.db.selectFrom('users').select('id').where('id', 'in', userIds).orderBy('id').forNoKeyUpdate().execute();
    await change(tx);
    for (const userId of new Set(userIds)) await settlePlan(tx, userId);
  });
}
