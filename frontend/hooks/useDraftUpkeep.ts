import { useEffect } from 'react';
import { lookAfterDrafts } from '@/services/drafts/upkeep';
import { useUser } from '@/stores/session';
import { toastError } from '@/stores/toast';

/** Keeps the account's drafts safe and in step, whichever screen is open. */
export function useDraftUpkeep() {
  const accountId = useUser()?.id;
  useEffect(() => {
    if (accountId) lookAfterDrafts().catch(toastError);
  }, [accountId]);
}
