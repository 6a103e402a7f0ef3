import type { QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { AppDependencies } from '@/models/dependencies';
import { type ApiClient, createApiClient } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errorMessages';
import { createDownloadManager, type DownloadManager } from '@/services/downloads/downloadManager';
import { createDownloadStorage, type DownloadStorage } from '@/services/downloads/downloadStorage';
import { type CaseCache, createCaseCache } from '@/services/storage/caseCache';
import { createSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';
import { type AppStores, createAppStores } from '@/stores/appStores';
import { subscribeToPhotoRemovals } from '@/stores/draftStore';
import { getActiveUserId } from '@/stores/sessionStore';

import { createQueryClient } from './queryClient';
import { createSessionManager, type SessionManager } from './sessionManager';
import { createTripManager, type TripManager } from './tripManager';

/** The stores and services of one running app. No state lives at module scope. */
export interface AppRuntime extends AppDependencies {
  api: ApiClient;
  caseCache: CaseCache;
  downloadStorage: DownloadStorage;
  downloadManager: DownloadManager;
  queryClient: QueryClient;
  sessionManager: SessionManager;
  stores: AppStores;
  syncEngine: SyncEngine;
  tripManager: TripManager;
}

export function createAppRuntime(dependencies: AppDependencies): AppRuntime {
  const caseCache = createCaseCache(dependencies.storage);
  const stores = createAppStores(dependencies.storage, caseCache);
  subscribeToPhotoRemovals(stores.drafts, dependencies.photoFiles);
  const queryClient = createQueryClient(stores);
  const sessionManager = createSessionManager({ ...dependencies, stores, caseCache, queryClient });

  const api = createApiClient({
    baseUrl: dependencies.apiUrl,
    fetch: dependencies.network.fetch,
    getToken: sessionManager.getToken,
    onTokenRejected: sessionManager.expireToken,
    onReachabilityChange: (isApiReachable) => stores.connectivity.setState({ isApiReachable }),
  });

  const syncEngine = createSyncEngine({
    api,
    store: stores.library,
    caseCache,
    getActiveUserId: () => getActiveUserId(stores.session.getState()),
    onActionConfirmed: ({ type }) => {
      if (type === 'found') {
        void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.achievements] });
      }
    },
    onActionRejected: ({ caseId }, error) => {
      const title = caseCache.getCase(caseId)?.title ?? 'A case';
      const message = `${title} didn’t sync. ${getErrorMessage(error)}`;
      stores.toast.getState().showToast({ message });
    },
  });

  const downloadStorage = createDownloadStorage(dependencies.storage, caseCache);
  const downloadManager = createDownloadManager({
    ...dependencies,
    api,
    caseCache,
    downloadStorage,
    store: stores.downloads,
    jobsStore: stores.downloadJobs,
    // A changed case can be in any list, trip or other download.
    onRefreshed: () => void queryClient.invalidateQueries({}, { cancelRefetch: false }),
  });
  // A trip's download and a shared GPX file hold the user's routes and saved cases.
  stores.sessionEnd.subscribe(() => {
    void downloadManager.deleteTripDownloads();
    dependencies.deleteSharedFiles();
  });

  return {
    ...dependencies,
    api,
    caseCache,
    downloadStorage,
    downloadManager,
    queryClient,
    sessionManager,
    stores,
    syncEngine,
    tripManager: createTripManager(api, stores),
  };
}
