import { useEffect } from 'react';
import { sendCover } from '@/services/covers/sending';
import { toastError } from '@/stores/toast';
import { useWaitingCovers } from '@/stores/waiting-covers';
import { useOnline } from './useOnline';

/** Sends waiting covers, one at a time, whichever screen is open. */
export function useCoverUpkeep() {
  const next = useWaitingCovers(({ covers }) => covers[0]);
  const online = useOnline();
  useEffect(() => {
    if (!next || !online) return;
    const leaving = new AbortController();
    sendCover(next, leaving.signal).catch(toastError);
    return () => leaving.abort();
  }, [next, online]);
}
