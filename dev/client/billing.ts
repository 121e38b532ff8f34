import AsyncStorage from '@react-native-async-storage/async-storage';
import { DevSettings, Platform } from 'react-native';
import type { Billing, Receipt } from '@/services/billing/billing';
import { DeviceError } from '@/services/device/device-error';

/** How the next purchase ends. Set it from a phone's developer menu, or in a browser's localStorage. */
const SWITCH = 'mynah.dev.billing';
const BOUGHT = 'mynah.dev.bought';

const OUTCOMES: Record<string, DeviceError['code'] | undefined> = {
  success: undefined,
  cancel: 'purchase_cancelled',
  error: 'purchase_failed',
  pending: 'purchase_pending',
};

if (Platform.OS !== 'web') {
  for (const outcome of Object.keys(OUTCOMES)) {
    DevSettings.addMenuItem(`Billing: ${outcome}`, () => void AsyncStorage.setItem(SWITCH, outcome));
  }
}

type Bought = Omit<Receipt, 'finish'>;

const keep = (bought: Bought) => AsyncStorage.setItem(BOUGHT, JSON.stringify(bought));

const receiptOf = (bought: Bought): Receipt => ({ ...bought, finish: () => keep({ ...bought, isFinished: true }) });

async function status() {
  const kept = await AsyncStorage.getItem(BOUGHT);
  return kept ? [receiptOf(JSON.parse(kept) as Bought)] : [];
}

/** Sells Pro for nothing. Only the dev server's store, ../app-stores.ts, accepts its proofs. */
const localBilling: Billing = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  getOffer: async () => ({ price: '$7.99' }),
  async purchase(accountId) {
    const failure = OUTCOMES[(await AsyncStorage.getItem(SWITCH)) ?? 'success'];
    if (failure) throw new DeviceError(failure);
    const bought = { proof: `local:${accountId}:${Date.now()}`, isFinished: false };
    await keep(bought);
    return receiptOf(bought);
  },
  restore: status,
  status,
  onChange: () => () => {},
};

/** With the switch at `none`, a browser has no store from its next load, as in production. */
export const billing = Platform.OS === 'web' && localStorage.getItem(SWITCH) === 'none' ? undefined : localBilling;
