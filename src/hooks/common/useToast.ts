import type { ToastState } from '@/stores/toastStore';

import { useStores } from './useRuntime';

/** The functions are stable, and the caller does not re-render when a toast shows. */
export function useToast(): Omit<ToastState, 'toast'> {
  return useStores().toast.getInitialState();
}
