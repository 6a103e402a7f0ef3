import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { DownloadPlan, DownloadTarget, TileRegion } from '@/models/download';
import { estimateDownload } from '@/services/api/downloads';
import { planTiles } from '@/services/downloads/tilePlan';
import type { AppStores } from '@/stores/appStores';
import { DEFAULT_AREA_NAME } from '@/utils/download';

import { useRuntime } from '../common/useRuntime';

/** Includes tiles that failed to download, because a refresh retries them. */
function getPlannedRegions({ downloads, downloadJobs }: AppStores): TileRegion[] {
  const runningPlans = downloadJobs.getState().jobs.map(({ plan }) => plan);
  return [...downloads.getState().downloads, ...runningPlans].flatMap(
    ({ tilePlan }) => tilePlan?.regions ?? [],
  );
}

/** What a download of `target` would hold, and its size. Fails when `target` exceeds a limit. */
export function useDownloadPlan(target: DownloadTarget): UseQueryResult<Omit<DownloadPlan, 'id'>> {
  const { api, stores, tileStore } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.downloads, 'plan', target],
    queryFn: async ({ signal }) => {
      const { boxes, trip } = target;
      // The server refuses an oversized area before `planTiles` enumerates its tiles.
      const estimate = await estimateDownload(api, boxes, signal);
      const tilePlan = tileStore && planTiles(target, getPlannedRegions(stores));
      return { name: trip?.name ?? DEFAULT_AREA_NAME, tripId: trip?.id, boxes, estimate, tilePlan };
    },
    gcTime: 0,
    meta: { errorToast: 'none' },
  });
}
