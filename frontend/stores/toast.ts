import { create } from 'zustand';
import { errorMessage } from '@/utils/errors';

export interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ shown?: Toast }>(() => ({}));

export const toast = (message: string, action?: Toast['action']) => useToast.setState({ shown: { message, action } });

export const toastError = (error: unknown, action?: Toast['action']) =>
  useToast.setState({ shown: { message: errorMessage(error), failed: true, action } });

export const hideToast = () => useToast.setState({ shown: undefined });
