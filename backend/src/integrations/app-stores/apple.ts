import type { KeyObject } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@mynah/core/api/billing';
import type { X509Certificate } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { SECOND } from '../../time';
import type { AppStore, StoreRecord } from './app-store';
import { readSigned } from './apple-signatures';

interface AppleSettings {
  appId: string;
  issuerId: string;
  keyId: string;
  key: KeyObject;
  root: X509Certificate;
  url: string;
  sandboxUrl: string;
}

const PATIENCE_MS = 15 * SECOND;
const TRANSACTION_NOT_FOUND = 4_040_010;

const STATES: Record<number, StoreRecord['state']> = { 1: 'renewing', 3: 'on_hold', 4: 'grace' };

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  expiresDate: z.coerce.date(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

const renewalSchema = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.coerce.date().optional() });

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });

const refusalSchema = z.object({ errorCode: z.number() });
const envelopeSchema = z.object({ signedPayload: z.string() });
const notificationSchema = z.object({ data: z.object({ signedTransactionInfo: z.string() }) });

/** The Server API's Get All Subscription Statuses, narrowed to one subscription. */
async function fetchStatus({ appId, issuerId, keyId, key }: AppleSettings, url: string, transactionId: string) {
  const token = await new SignJWT({ iss: issuerId, aud: 'appstoreconnect-v1', bid: appId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(key);
  const response = await fetch(new URL(`inApps/v1/subscriptions/${transactionId}`, url), {
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  if (!response.ok) {
    const code = refusalSchema.safeParse(await response.json().catch(() => undefined)).data?.errorCode;
    if (code === TRANSACTION_NOT_FOUND) return undefined;
    throw new Error(`The App Store answered ${code ?? response.status}.`);
  }
  return statusesSchema
    .parse(await response.json())
    .data.flatMap((group) => group.lastTransactions)
    .find((latest) => latest.originalTransactionId === transactionId);
}

/** Apple's sandbox numbers its transactions by itself, so a purchase's id is `<environment>:<first transaction>`. */
export function appleStore(settings: AppleSettings): AppStore {
  const read = (jws: string) => readSigned(jws, settings.root);
  const isPro = ({ bundleId, productId }: z.infer<typeof transactionSchema>) =>
    bundleId === settings.appId && productId === PRO_PRODUCT_ID;

  async function identify(proof: string) {
    const { data } = transactionSchema.safeParse(await read(proof));
    return data && isPro(data) ? `${data.environment}:${data.originalTransactionId}` : undefined;
  }

  return {
    identify,

    async lookUp(id) {
      const [environment, transactionId = ''] = id.split(':');
      const isTest = environment !== 'Production';
      const latest = await fetchStatus(settings, isTest ? settings.sandboxUrl : settings.url, transactionId);
      if (!latest) return undefined;

      const transaction = transactionSchema.parse(await read(latest.signedTransactionInfo));
      const renewal = renewalSchema.parse(await read(latest.signedRenewalInfo));
      if (!isPro(transaction)) return undefined;
      const state = transaction.revocationDate ? 'ended' : (STATES[latest.status] ?? 'ended');
      return {
        state: state === 'renewing' && !renewal.autoRenewStatus ? 'ending' : state,
        endsAt: state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate,
        accountId: transaction.appAccountToken,
        isTest,
      };
    },

    async readNotification(body) {
      const envelope = envelopeSchema.safeParse(body).data;
      const content = envelope && (await read(envelope.signedPayload));
      if (!content) return undefined;
      const notification = notificationSchema.safeParse(content).data;
      return { id: notification && (await identify(notification.data.signedTransactionInfo)) };
    },
  };
}
