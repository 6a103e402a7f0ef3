import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { QUERY_KEYS } from '@/constants/queryKeys';

import { useRuntime } from '../common/useRuntime';
import { useWakeLock } from '../common/useWakeLock';

const FOREGROUND_CHECK_INTERVAL_MS = 15 * 60_000;

/** Cleans up after an interrupted download, and refreshes on launch, reconnect and foreground. */
export function useDownloadSync(): void {
  const { downloadManager, stores } = useRuntime();
  useWakeLock(useStore(stores.downloadJobs, ({ jobs }) => jobs.length > 0));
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
