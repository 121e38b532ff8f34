import { useEffect } from 'react';
import { create } from 'zustand';
import { isRefused, useSession } from '@/stores/session';
import { whenHistorySettles } from './useBackCloses';

const useDelays = create(() => ({ count: 0 }));

const addDelays = (more: number) => useDelays.setState(({ count }) => ({ count: count + more }));

/** Whether Sign in has to show, because the token was refused. */
export function useSignInDue() {
  const isPutOff = useDelays(({ count }) => count > 0);
  return useSession(isRefused) && !isPutOff;
}

/** For a component that needs no server and must not be interrupted. Sign in waits until it has gone. */
export function usePutOffSignIn() {
  useEffect(() => {
    addDelays(1);
    return () => void whenHistorySettles().then(() => addDelays(-1));
  }, []);
}
