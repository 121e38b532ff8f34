import { createContext, use } from 'react';
import type { Billing } from './billing/billing';
import type { Push } from './push/interface';
import type { Recorder } from './recorder/capture';

export interface Sharing {
  /** False in a browser that has no share sheet. */
  canShareLinks: boolean;
  shareLink: (url: string) => Promise<void>;
}

/** What the app needs from the world around it. The entry point hands these to the root. */
export interface Services {
  /** A browser has none. */
  billing: Billing | undefined;
  push: Push;
  recorder: Recorder;
  sharing: Sharing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app root above it.');
  return services;
}
