import { noop, useMutation } from '@tanstack/react-query';

/** For pull to refresh: a failure of `refreshData` shows a toast with Retry, and never rejects. */
export function useManualRefresh(refreshData: () => Promise<void>): () => Promise<void> {
  const { mutateAsync } = useMutation({ mutationFn: refreshData });
  return () => mutateAsync().catch(noop);
}
