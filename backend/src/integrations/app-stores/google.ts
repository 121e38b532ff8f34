import { PRO_PRODUCT_ID } from '@mynah/core/api/billing';
import { z } from 'zod';
import type { ServiceAccount } from '../../config/key-files';
import { isSameSecret } from '../../services/secrets';
import { googleCaller } from '../google-account';
import type { AppStore, StoreRecord } from './app-store';

interface GoogleSettings {
  appId: string;
  account: ServiceAccount;
  notificationToken?: string;
  url: string;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A purchase token goes into an address, so it may hold nothing that has a meaning there. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

/** For a token that is made up, another app's, or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const STATES: Record<string, StoreRecord['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'ending',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).nullish();

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  linkedPurchaseToken: z.string().nullish(),
  testPurchase: z.object({}).nullish(),
  externalAccountIdentifiers: buyerSchema,
  /** Someone who subscribes again in the Play Store itself is known by their earlier purchase. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: buyerSchema }).nullish(),
});

const subjectSchema = z.object({ purchaseToken: z.string().regex(PURCHASE_TOKEN) }).optional();
const notificationSchema = z.object({
  subscriptionNotification: subjectSchema,
  voidedPurchaseNotification: subjectSchema,
});
const pushSchema = z.object({ message: z.object({ data: z.string() }) });

function recordOf(subscription: z.infer<typeof subscriptionSchema>): StoreRecord | undefined {
  const pro = subscription.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
  if (!pro) return undefined;
  const buyer =
    subscription.externalAccountIdentifiers ?? subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    state: STATES[subscription.subscriptionState] ?? 'ended',
    endsAt: pro.expiryTime,
    accountId: buyer?.obfuscatedExternalAccountId,
    isTest: Boolean(subscription.testPurchase),
    replaces: subscription.linkedPurchaseToken ?? undefined,
    needsAcknowledging: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Pub/Sub sends a refused message again for days, so one that cannot be read is taken as being about nothing. */
function subjectOf(body: unknown): string | undefined {
  try {
    const text = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    const notification = notificationSchema.parse(JSON.parse(text));
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    return undefined;
  }
}

/** A purchase's id is its purchase token. */
export function googleStore({ appId, account, notificationToken, url }: GoogleSettings): AppStore {
  const call = googleCaller(account, SCOPE);
  const purchases = new URL(`androidpublisher/v3/applications/${appId}/purchases`, url).href;
  const refusal = ({ status }: Response) => new Error(`Google Play answered ${status}.`);

  return {
    identify: async (proof) => (PURCHASE_TOKEN.test(proof) ? proof : undefined),

    async lookUp(id) {
      const response = await call(`${purchases}/subscriptionsv2/tokens/${id}`);
      if (NO_SUCH_PURCHASE.includes(response.status)) return undefined;
      if (!response.ok) throw refusal(response);
      return recordOf(subscriptionSchema.parse(await response.json()));
    },

    readNotification: async (body, token = '') =>
      notificationToken && isSameSecret(token, notificationToken) ? { id: subjectOf(body) } : undefined,

    async acknowledge(id) {
      const response = await call(`${purchases}/subscriptions/${PRO_PRODUCT_ID}/tokens/${id}:acknowledge`, {});
      if (!response.ok) throw refusal(response);
    },
  };
}
