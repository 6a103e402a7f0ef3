import type { StoreApi } from 'zustand';

import type { LibraryState, SyncAction } from '@/models/library';
import { applySyncAction } from '@/utils/library';
import { createTaskQueue } from '@/utils/taskQueue';

import type { ApiClient } from '../api/client';
import { hasStatus, isTransientError } from '../api/errors';
import { listFoundMarks, listSavedCases, sendSyncAction } from '../api/library';
import type { CaseCache } from '../storage/caseCache';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncEngine {
  /** Stores `action` durably, then tries to send the queue. Never rejects. */
  enqueueAction: (action: SyncAction) => Promise<void>;
  /** Sends the queue, then replaces the confirmed library with the server's. */
  synchronize: () => Promise<void>;
  /** Lets the engine send actions. Returns the function that stops it. */
  startEngine: () => () => void;
}

interface SyncEngineOptions {
  api: ApiClient;
  store: StoreApi<LibraryState>;
  caseCache: CaseCache;
  /** Returns undefined while nobody is signed in or the token has expired. */
  getActiveUserId: () => string | undefined;
  onActionConfirmed: (action: SyncAction) => void;
  onActionRejected: (action: SyncAction, error: unknown) => void;
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { api, store, caseCache, getActiveUserId, onActionConfirmed, onActionRejected } = options;
  // Tasks run one at a time, so that an older download never overwrites a confirmed action.
  const runExclusively = createTaskQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;

  function scheduleRetry(): void {
    if (!getNextAction()) return;
    failureCount += 1;
    retryTimer = setTimeout(() => void runExclusively(flushQueue), getRetryDelayMs(failureCount));
  }

  function getNextAction(): SyncAction | undefined {
    const canSend = isRunning && getActiveUserId() !== undefined;
    return canSend ? store.getState().queue[0] : undefined;
  }

  /** False when the user signed out, or the engine stopped, during the action's request. */
  function isStillNext(action: SyncAction): boolean {
    return getNextAction() === action;
  }

  async function flushQueue(): Promise<void> {
    clearTimeout(retryTimer);
    for (let action = getNextAction(); action; action = getNextAction()) {
      try {
        await confirmAction(action);
      } catch (error) {
        if (isTransientError(error) || hasStatus(error, 401)) return scheduleRetry();
        rejectAction(action, error);
      }
      failureCount = 0;
    }
  }

  async function confirmAction(action: SyncAction): Promise<void> {
    const record = await sendSyncAction(api, action);
    if (!isStillNext(action)) return;
    if (record) caseCache.putCase(record.case);
    store.setState(({ confirmed, queue }) => ({
      confirmed: applySyncAction(confirmed, action),
      queue: queue.slice(1),
    }));
    onActionConfirmed(action);
  }

  function rejectAction(action: SyncAction, error: unknown): void {
    if (!isStillNext(action)) return;
    onActionRejected(action, error);
    store.setState(({ queue }) => ({ queue: queue.slice(1) }));
  }

  async function downloadLibrary(): Promise<void> {
    const userId = getActiveUserId();
    if (userId === undefined) return;
    const [savedCases, foundMarks] = await Promise.all([listSavedCases(api), listFoundMarks(api)]);
    if (!isRunning || getActiveUserId() !== userId) return;

    for (const record of [...savedCases, ...foundMarks]) caseCache.putCase(record.case);
    store.setState({
      confirmed: {
        saved: Object.fromEntries(savedCases.map(({ caseId, savedAt }) => [caseId, savedAt])),
        found: Object.fromEntries(foundMarks.map(({ caseId, foundAt }) => [caseId, foundAt])),
      },
    });
  }

  return {
    enqueueAction: (action) => {
      store.setState(({ queue }) => ({ queue: [...queue, action] }));
      return runExclusively(flushQueue);
    },
    synchronize: () => runExclusively(() => flushQueue().then(downloadLibrary)),
    startEngine: () => {
      isRunning = true;
      return () => {
        isRunning = false;
        clearTimeout(retryTimer);
      };
    },
  };
}
