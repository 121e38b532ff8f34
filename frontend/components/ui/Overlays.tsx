import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useConfirm } from '@/stores/confirm';
import { useToast } from '@/stores/toast';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws the toast and the confirm dialog. The app and each open sheet have one, and only the topmost draws. */
export function Overlays() {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  const toast = useToast(({ shown }) => shown);
  const question = useConfirm((state) => state.question);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!topmost) return null;
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {question && <ConfirmDialog key={question.title} question={question} />}
    </>
  );
}
