import type { StoreApi } from 'zustand';

import type { DownloadJobsState, DownloadPlan, TransferOptions } from '@/models/download';
import { createTaskQueue } from '@/utils/taskQueue';

/** Runs at most one job at a time for each download. */
interface JobRunner {
  /** Replaces the download's running job, if any. Resolves with undefined when canceled. */
  runJob: <Result>(
    plan: DownloadPlan,
    task: (transfer: TransferOptions) => Promise<Result>,
    options?: { isHidden: boolean },
  ) => Promise<Result | undefined>;
  hasJob: (downloadId: string) => boolean;
  cancelJob: (downloadId: string) => void;
}

export function createJobRunner(store: StoreApi<DownloadJobsState>): JobRunner {
  const controllers = new Map<string, AbortController>();
  const taskQueues = new Map<string, ReturnType<typeof createTaskQueue>>();

  function setProgress(downloadId: string, progress: number): void {
    store.setState(({ jobs }) => ({
      jobs: jobs.map((job) => (job.plan.id === downloadId ? { ...job, progress } : job)),
    }));
  }

  function cancelJob(downloadId: string): void {
    controllers.get(downloadId)?.abort();
    removeJob(downloadId);
  }

  function removeJob(downloadId: string): void {
    controllers.delete(downloadId);
    store.setState(({ jobs }) => ({ jobs: jobs.filter(({ plan }) => plan.id !== downloadId) }));
  }

  async function runJob<Result>(
    plan: DownloadPlan,
    task: (transfer: TransferOptions) => Promise<Result>,
    options?: { isHidden: boolean },
  ): Promise<Result | undefined> {
    cancelJob(plan.id);
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(plan.id, controller);
    if (!options?.isHidden) {
      store.setState(({ jobs }) => ({ jobs: [{ plan, progress: 0 }, ...jobs] }));
    }

    // A canceled task finishes its cleanup before the next one starts.
    const enqueueTask = taskQueues.get(plan.id) ?? createTaskQueue();
    taskQueues.set(plan.id, enqueueTask);
    try {
      return await enqueueTask(() =>
        task({ signal, onProgress: (progress) => setProgress(plan.id, progress) }),
      );
    } catch (error) {
      if (signal.aborted) return undefined;
      throw error;
    } finally {
      if (!signal.aborted) removeJob(plan.id);
    }
  }

  return { runJob, hasJob: (downloadId) => controllers.has(downloadId), cancelJob };
}
