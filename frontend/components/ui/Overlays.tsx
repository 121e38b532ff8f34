import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { Paywall } from '@/components/paywall/Paywall';
import { useConfirm } from '@/stores/confirm';
import { usePaywall } from '@/stores/paywall';
import { useToast } from '@/stores/toast';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws the toast, the confirm dialog and the Paywall. The app and each open sheet have one, and only the topmost draws. */
export function Overlays({ lowToast }: { lowToast?: boolean }) {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  const toast = useToast(({ shown }) => shown);
  const question = useConfirm((state) => state.question);
  const paywall = usePaywall();

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!topmost) return null;
  return (
    <>
      {toast && <ToastView toast={toast} low={lowToast} />}
      {question && <ConfirmDialog key={question.title} question={question} />}
      {paywall.open && <Paywall reason={paywall.reason} />}
    </>
  );
}
