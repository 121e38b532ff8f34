import type { BillingStatus, PurchaseClaim } from '@mynah/core/api/billing';
import { http } from './client';

export const billingApi = {
  status: () => http.get<BillingStatus>('/billing'),
  claim: (claim: PurchaseClaim) => http.post<BillingStatus>('/billing/purchases', claim),
};
