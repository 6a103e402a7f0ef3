import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';

import { useRuntime } from '../common/useRuntime';

const FOREGROUND_CHECK_INTERVAL_MS = 15 * 60_000;

/** Cleans up after an interrupted download, and refreshes on launch, reconnect and foreground. */
export function useDownloadSync(): void {
  const { downloadManager } = useRuntime();
  useEffect(() => void downloadManager.removeInterruptedDownloads(), [downloadManager]);
  useQuery({
    queryKey: [QUERY_KEYS.downloads, 'sync'],
    queryFn: () => downloadManager.refreshOutdatedDownloads().then(() => null),
    staleTime: FOREGROUND_CHECK_INTERVAL_MS,
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
    meta: { errorToast: 'none' },
  });
}
