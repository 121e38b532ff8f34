import type { AppStore, AppStores } from '@mynah/backend/integrations/app-stores/app-store';
import { DAY } from '@mynah/backend/time';

const MONTH = 30 * DAY;

/** What client/billing.ts gives as proof: the account and the time of buying. */
const PROOF = /^local:([\w-]+):(\d+)$/;

/** Honours every purchase made with the local Billing, and renews it for ever. */
const localStore: AppStore = {
  identify: async (proof) => proof,
  async lookUp(id) {
    const [, accountId, boughtAt] = PROOF.exec(id) ?? [];
    if (!accountId) return undefined;
    const now = Date.now();
    const endsAt = new Date(now + MONTH - ((now - Number(boughtAt)) % MONTH));
    return { state: 'renewing', endsAt, accountId, isTest: false };
  },
  readNotification: async () => undefined,
};

export const localAppStores: AppStores = { apple: localStore, google: localStore };
