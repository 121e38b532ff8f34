import { useEffect } from 'react';
import { useUser } from '@/stores/session';
import { toastError } from '@/stores/toast';

/** Runs whichever screen is open. Its code loads after the first screen is drawn. */
export function useDraftUpkeep() {
  const accountId = useUser()?.id;
  useEffect(() => {
    if (accountId)
      import('@/services/drafts/upkeep').then(({ lookAfterDrafts }) => lookAfterDrafts()).catch(toastError);
  }, [accountId]);
}
