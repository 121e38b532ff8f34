import type { StoreName } from '@mynah/core/api/billing';

/** The store's word that Pro was paid for. It gives nothing until the server has verified it. */
export interface Receipt {
  proof: string;
  /** Until it is finished, the store keeps it for the app, across restarts. */
  isFinished: boolean;
  finish: () => Promise<void>;
}

/** The store that this device buys from. Every failure is a `DeviceError`. */
export interface Billing {
  store: StoreName;
  /** A month's price, as the store writes it for this customer. */
  getOffer: () => Promise<{ price: string }>;
  /** Shows the store's own sheet. Fails with `purchase_pending` if the payment is to follow later. */
  purchase: (accountId: string) => Promise<Receipt>;
  /** Like `status`, but asks the store afresh, which may ask for a password. */
  restore: () => Promise<Receipt[]>;
  /** The purchases that this device knows to be current or unfinished. */
  status: () => Promise<Receipt[]>;
  /** For a purchase that arrives by itself, such as one that was pending. Returns how to stop listening. */
  onChange: (listener: () => void) => () => void;
}
