import { z } from 'zod';
import { userSchema } from './accounts';
import { instantSchema } from './common';

/** The id of the monthly subscription, in both stores. */
export const PRO_PRODUCT_ID = 'mynah_pro_monthly';

export const STORE_NAMES = ['apple', 'google'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export const purchaseClaimSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** Apple's signed transaction, or Google's purchase token. */
  proof: z.string().min(1).max(20_000),
});
export type PurchaseClaim = z.infer<typeof purchaseClaimSchema>;

const purchaseSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** In `grace` and `on_hold` a payment has failed and the store is trying again. */
  state: z.enum(['renewing', 'ending', 'grace', 'on_hold', 'paused', 'pending', 'ended']),
  /** The end of the time paid for, or of grace. Null while the purchase gives no Pro. */
  activeUntil: instantSchema.nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const billingStatusSchema = z.object({
  user: userSchema,
  /** The user's subscription to Pro, unless it has ended. */
  purchase: purchaseSchema.nullable(),
  /** The stores whose purchases this server can verify. */
  stores: z.array(z.enum(STORE_NAMES)),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;
