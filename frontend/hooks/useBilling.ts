import type { BillingStatus } from '@mynah/core/api/billing';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { i18n } from '@/locales';
import { isTemporary } from '@/services/api/api-error';
import { billingApi } from '@/services/api/billing';
import type { Billing } from '@/services/billing/billing';
import { claimUnfinished, purchasePro, restorePro } from '@/services/billing/purchasing';
import { useServices } from '@/services/context';
import { queryClient } from '@/services/query-client';
import { usePaywall } from '@/stores/paywall';
import { useSession } from '@/stores/session';
import { toast, toastError } from '@/stores/toast';
import { storeUser } from './useAccount';

const RETRY_MS = 60_000;

const billingKeys = {
  status: ['billing', 'status'],
  offer: ['billing', 'offer'],
  unfinished: ['billing', 'unfinished'],
} as const;

const UNKEPT = { staleTime: 0, meta: { persist: false } };

const useSignedIn = () => useSession(({ token }) => token !== null);

const lookForUnfinished = () => void queryClient.invalidateQueries({ queryKey: billingKeys.unfinished });

/** Any screen may depend on the plan, so a change reloads them all, however the app came to hear of it. */
const followPlan = () =>
  useSession.subscribe(({ user }, { user: before }) => {
    if (!user || before?.id !== user.id || before.plan === user.plan) return;
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    if (user.plan === 'pro' && !usePaywall.getState().open) toast(i18n.t('billing.started'));
  });

function takeClaimed(status: BillingStatus) {
  if (status.user.id !== useSession.getState().user?.id) return;
  void queryClient.cancelQueries({ queryKey: billingKeys.status });
  queryClient.setQueryData(billingKeys.status, status);
  usePaywall.setState({ reason: undefined });
  storeUser(status.user);
}

async function loadStatus() {
  const status = await billingApi.status();
  storeUser(status.user);
  return status;
}

/** With no connection it fails, so that the Paywall can say so. */
export const useBillingStatus = () =>
  useQuery({
    queryKey: billingKeys.status,
    queryFn: loadStatus,
    enabled: useSignedIn(),
    ...UNKEPT,
    networkMode: 'always',
    refetchOnReconnect: true,
  });

export const useOffer = (billing: Billing) =>
  useQuery({ queryKey: billingKeys.offer, queryFn: billing.getOffer, ...UNKEPT, networkMode: 'always' });

export const useCheckout = (billing: Billing) =>
  useMutation({
    mutationFn: (action: 'purchase' | 'restore') => (action === 'purchase' ? purchasePro : restorePro)(billing),
    onSuccess: takeClaimed,
    onError(error) {
      lookForUnfinished();
      // The Paywall shows it, unless it was closed while the store was at work.
      if (!usePaywall.getState().open) toastError(error);
    },
    meta: { quiet: true },
  });

/** Claims unreported purchases at the start, on coming to the front or online, and when the store announces one. */
export function usePurchaseUpkeep() {
  const { billing } = useServices();
  const signedIn = useSignedIn();

  async function claim(from: Billing) {
    const status = await claimUnfinished(from);
    if (status) takeClaimed(status);
    return null;
  }

  useQuery({
    queryKey: billingKeys.unfinished,
    queryFn: billing && signedIn ? () => claim(billing) : skipToken,
    ...UNKEPT,
    retry: false,
    refetchInterval: ({ state }) => isTemporary(state.error) && RETRY_MS,
    notifyOnChangeProps: [],
  });

  useEffect(() => billing?.onChange(lookForUnfinished), [billing]);
  useEffect(() => followPlan(), []);
}
