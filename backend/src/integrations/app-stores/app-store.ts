import type { Purchase, StoreName } from '@mynah/core/api/billing';

/** What a store says of one subscription to Pro, at the moment of asking. */
export interface StoreRecord {
  state: Purchase['state'];
  /** The end of the time paid for, or of grace. */
  endsAt?: Date;
  /** The account that the app named when it was bought. */
  accountId?: string;
  /** Bought in a sandbox, with no money. */
  isTest: boolean;
  /** The purchase that this one took over from. */
  replaces?: string;
  needsAcknowledging?: boolean;
}

/** A store that sells Pro. A purchase keeps its id through every renewal. */
export interface AppStore {
  /** The purchase that a device's proof names, if the proof could be one of ours. */
  identify: (proof: string) => Promise<string | undefined>;
  /** Undefined if the store knows of no such purchase of Pro in this app. Throws if the store cannot be asked. */
  lookUp: (id: string) => Promise<StoreRecord | undefined>;
  /** Undefined unless the store sent it. It has no `id` if it is about no purchase of Pro. */
  readNotification: (body: unknown, token?: string) => Promise<{ id?: string } | undefined>;
  acknowledge?: (id: string) => Promise<void>;
}

/** A store that is not set up is missing. */
export type AppStores = Partial<Record<StoreName, AppStore>>;
