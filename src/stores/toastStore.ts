import { createStore, type StoreApi } from 'zustand';

import type { Action } from '@/models/action';
import { getErrorMessage } from '@/services/api/errorMessages';
import { hasStatus, isTransientError, SessionEndedError } from '@/services/api/errors';

export interface Toast {
  message: string;
  action?: Action;
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  /** Offers `onRetry` when the error is one that an immediate retry can fix. */
  showError: (error: unknown, onRetry?: () => void) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    showError: (error, onRetry) => {
      if (error instanceof SessionEndedError) return;
      const canRetry = onRetry !== undefined && isTransientError(error) && !hasStatus(error, 429);
      const action = canRetry ? { label: 'Retry', onPress: onRetry } : undefined;
      set({ toast: { message: getErrorMessage(error), action } });
    },
    hideToast: () => set({ toast: null }),
  }));
}
