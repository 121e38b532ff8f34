import type { Purchase, StoreName } from '@mynah/core/api/billing';

export interface PurchaseKey {
  store: StoreName;
  /** The store's own id for it. */
  id: string;
}

/** A subscription to Pro, as its store last described it. */
export interface PurchaseRow extends PurchaseKey {
  userId: string;
  state: Purchase['state'];
  /** Null while it gives no Pro. */
  activeUntil: Date | null;
  checkedAt: Date;
}

export interface PurchaseTables {
  /** Pro that an operator gave. */
  proGrants: { userId: string; expiresAt: Date | null };
  purchases: PurchaseRow;
}
