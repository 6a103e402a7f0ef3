import { unionBy } from 'es-toolkit/array';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Download, DownloadJobsState, DownloadPlan, DownloadsState } from '@/models/download';

import { estimateDownload } from '../api/downloads';
import { isTransientError } from '../api/errors';
import { createDownloadRepository } from './downloadRepository';
import type { DownloadStorage } from './downloadStorage';
import { createJobRunner } from './jobRunner';
import { transferDownload, type TransferContext } from './transfer';

/** An edit can leave the estimate unchanged, so a copy older than this is refreshed regardless. */
const MAX_DOWNLOAD_AGE_MS = 24 * 60 * 60_000;

export interface DownloadManager {
  /** Replaces an earlier download of the same trip. Resolves with undefined when canceled. */
  startDownload: (plan: DownloadPlan) => Promise<Download | undefined>;
  /** Also retries missing map tiles. Resolves with undefined when canceled. */
  refreshDownload: (downloadId: string) => Promise<Download | undefined>;
  /** Refreshes, without map tiles, each download that is old or has changed on the server. */
  refreshOutdatedDownloads: () => Promise<void>;
  cancelDownload: (downloadId: string) => void;
  deleteDownload: (downloadId: string) => Promise<void>;
  /** Also cancels the running ones. A download whose tiles remain is cleaned up at the next launch. */
  deleteTripDownloads: () => Promise<unknown>;
  /** Removes the data of downloads and deletions that were running when the app last ended. */
  removeInterruptedDownloads: () => Promise<unknown>;
}

interface DownloadManagerOptions extends Omit<TransferContext, 'repository'> {
  downloadStorage: DownloadStorage;
  store: StoreApi<DownloadsState>;
  jobsStore: StoreApi<DownloadJobsState>;
  onRefreshed: () => void;
}

export function createDownloadManager(options: DownloadManagerOptions): DownloadManager {
  const { api, store, jobsStore, downloadStorage, tileStore, onRefreshed } = options;
  const repository = createDownloadRepository(store, downloadStorage, tileStore);
  const context = { ...options, repository };
  const { runJob, hasJob, cancelJob } = createJobRunner(jobsStore);

  function findDownload(downloadId: string): Download | undefined {
    return store.getState().downloads.find(({ id }) => id === downloadId);
  }

  function deleteDownload(downloadId: string): Promise<void> {
    cancelJob(downloadId);
    return repository.removeDownload(downloadId);
  }

  function deleteMatchingDownloads(isMatch: (plan: DownloadPlan) => boolean): Promise<unknown> {
    const runningPlans = jobsStore.getState().jobs.map(({ plan }) => plan);
    const plans = unionBy<DownloadPlan, string>(
      store.getState().downloads,
      runningPlans,
      ({ id }) => id,
    );
    return Promise.allSettled(plans.filter(isMatch).map(({ id }) => deleteDownload(id)));
  }

  async function startDownload(plan: DownloadPlan): Promise<Download | undefined> {
    const download = await runJob(plan, async (transfer) => {
      repository.beginDownload(plan.id);
      try {
        return await transferDownload(context, plan, 'download', transfer);
      } catch (error) {
        await repository.removeDownload(plan.id);
        throw error;
      }
    });
    if (download?.tripId) {
      await deleteMatchingDownloads(({ id, tripId }) => tripId === plan.tripId && id !== plan.id);
    }
    return download;
  }

  async function refreshDownload(downloadId: string): Promise<Download | undefined> {
    const download = findDownload(downloadId);
    if (!download) return undefined;
    const refreshed = await runJob(download, async (transfer) => {
      const estimate = await estimateDownload(api, download.boxes, transfer.signal);
      const tileMode = download.hasTiles ? 'keep' : 'download';
      return transferDownload(context, { ...download, estimate }, tileMode, transfer);
    });
    if (refreshed) onRefreshed();
    return refreshed;
  }

  async function refreshIfOutdated(downloadId: string): Promise<void> {
    const download = findDownload(downloadId);
    if (!download || hasJob(downloadId)) return;
    // A wrong clock can have put `updatedAt` in the future.
    const isRecent = Math.abs(Date.now() - Date.parse(download.updatedAt)) < MAX_DOWNLOAD_AGE_MS;
    await runJob(
      download,
      async (transfer) => {
        const estimate = await estimateDownload(api, download.boxes, transfer.signal);
        if (isRecent && shallow(estimate, download.estimate)) return;
        const tileMode = download.hasTiles ? 'keep' : 'skip';
        await transferDownload(context, { ...download, estimate }, tileMode, transfer);
        onRefreshed();
      },
      { isHidden: true },
    );
  }

  async function refreshOutdatedDownloads(): Promise<void> {
    await Promise.allSettled(store.getState().downloads.map(repository.verifyTiles));
    for (const { id } of store.getState().downloads) {
      try {
        await refreshIfOutdated(id);
      } catch (error) {
        // An area that has outgrown a limit must not keep the others from refreshing.
        if (isTransientError(error)) throw error;
      }
    }
  }

  /** An id whose removal fails stays in `uncommittedIds` for the next launch. */
  function removeInterruptedDownloads(): Promise<unknown> {
    const interruptedIds = store.getState().uncommittedIds.filter((id) => !hasJob(id));
    return Promise.allSettled(interruptedIds.map(repository.removeDownload));
  }

  return {
    startDownload,
    refreshDownload,
    refreshOutdatedDownloads,
    cancelDownload: cancelJob,
    deleteDownload,
    deleteTripDownloads: () => deleteMatchingDownloads(({ tripId }) => tripId !== undefined),
    removeInterruptedDownloads,
  };
}
