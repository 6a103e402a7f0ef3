import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Download, DownloadJob } from '@/models/download';
import { createOfflineCatalog, type OfflineCatalog } from '@/services/downloads/offlineCatalog';

import { useRuntime, useStores } from '../common/useRuntime';

/** Newest first. */
export function useDownloads(): Download[] {
  return useStore(useStores().downloads, (state) => state.downloads);
}

export function useDownloadJobs(): DownloadJob[] {
  return useStore(useStores().downloadJobs, (state) => state.jobs);
}

/** The jobs that add a download, without those that refresh one. */
export function useNewDownloadJobs(): DownloadJob[] {
  const downloads = useDownloads();
  return useDownloadJobs().filter(({ plan }) => !downloads.some(({ id }) => id === plan.id));
}

/** The running download of a trip or, without `tripId`, of a map view. */
export function useNewDownloadJob(tripId?: string): DownloadJob | undefined {
  return useNewDownloadJobs().find(({ plan }) => plan.tripId === tripId);
}

export function useOfflineCatalog(): OfflineCatalog {
  const { caseCache, downloadStorage } = useRuntime();
  const downloads = useDownloads();
  return useMemo(
    () => createOfflineCatalog(downloads, downloadStorage, caseCache),
    [caseCache, downloadStorage, downloads],
  );
}
