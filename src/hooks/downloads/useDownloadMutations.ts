import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Download, DownloadPlan } from '@/models/download';
import { playSuccessHaptic } from '@/services/haptics';

import { useRuntime } from '../common/useRuntime';
import { useToast } from '../common/useToast';

/** The result is undefined when the user canceled. */
type DownloadMutation<Variables> = UseMutationResult<Download | undefined, Error, Variables>;

function getCompletionMessage({ name, hasTiles, tilePlan }: Download): string {
  if (hasTiles) return `“${name}” is ready to use offline.`;
  return tilePlan
    ? 'The cases are downloaded, but the map isn’t. Refresh it in Settings › Downloads.'
    : 'The cases are downloaded, without the map.';
}

export function useStartDownload(): DownloadMutation<DownloadPlan> {
  const { downloadManager } = useRuntime();
  const { showToast, hideToast } = useToast();
  return useMutation({
    mutationFn: downloadManager.startDownload,
    // The Retry of an earlier attempt would download the area a second time.
    onMutate: hideToast,
    onSuccess: (download) => {
      if (!download) return;
      playSuccessHaptic();
      showToast({ message: getCompletionMessage(download) });
    },
  });
}

export function useRefreshDownload(): DownloadMutation<string> {
  const { downloadManager } = useRuntime();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: downloadManager.refreshDownload,
    onSuccess: (download) => {
      if (!download) return;
      const haveTilesFailed = download.tilePlan !== null && !download.hasTiles;
      showToast({
        message: haveTilesFailed
          ? 'The cases are up to date, but the map didn’t download.'
          : `“${download.name}” is up to date.`,
      });
    },
  });
}

export function useDeleteDownload(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useRuntime().downloadManager.deleteDownload });
}
