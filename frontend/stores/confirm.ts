import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useConfirm = create<{ question?: OpenQuestion }>(() => ({}));

/** Asks in a dialog, and resolves once it has closed. */
export function confirm(question: Question) {
  useConfirm.getState().question?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (confirmed: boolean) => {
      useConfirm.setState({ question: undefined });
      resolve(confirmed);
    };
    useConfirm.setState({ question: { ...question, answer } });
  });
}
