import { Paywall } from '@/components/paywall/Paywall';
import { useConfirm } from '@/stores/confirm';
import { usePaywall } from '@/stores/paywall';
import { useToast } from '@/stores/toast';
import { ConfirmDialog } from './ConfirmDialog';
import { createStack } from './stack';
import { ToastView } from './ToastView';

const useIsTopmost = createStack();

/** Draws the toast, the confirm dialog and the Paywall. The app and each open sheet have one, and only the topmost draws. */
export function Overlays({ lowToast }: { lowToast?: boolean }) {
  const topmost = useIsTopmost();
  const toast = useToast(({ shown }) => shown);
  const question = useConfirm((state) => state.question);
  const paywall = usePaywall();

  if (!topmost) return null;
  return (
    <>
      {toast && <ToastView toast={toast} low={lowToast} />}
      {question && <ConfirmDialog key={question.title} question={question} />}
      {paywall.open && <Paywall reason={paywall.reason} />}
    </>
  );
}
