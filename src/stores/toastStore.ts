import { createStore, type StoreApi } from 'zustand';

import { getUserMessage } from '@/utils/UserFacingError';

type ToastTone = 'success' | 'info' | 'warning' | 'error';

interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
  showToast: (message: string, tone?: ToastTone) => void;
  /** Shows the message of a UserFacingError, else `fallbackMessage`. */
  showError: (error: unknown, fallbackMessage: string) => void;
  hideToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore((set) => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    showError: (error, fallbackMessage) =>
      set({ toast: { message: getUserMessage(error, fallbackMessage), tone: 'error' } }),
    hideToast: () => set({ toast: null }),
  }));
}
