import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useStore } from 'zustand';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Achievement } from '@/models/account';
import { listAchievements } from '@/services/api/account';
import {
  createPartialSchema,
  readRecord,
  USER_KEY_PREFIX,
  writeRecord,
} from '@/services/storage/records';

import { useRuntime, useStores } from '../common/useRuntime';
import { useCurrentUserId, useHasActiveSession } from './useSession';

const STORAGE_KEY = `${USER_KEY_PREFIX}achievements`;

const achievementsSchema = z.array(
  createPartialSchema<Achievement>({ code: z.string(), unlockedAt: z.iso.datetime().nullable() }),
);

/** `unlockedAt` comes from the server's clock and `signedInAtMs` from the phone's. */
const CLOCK_SKEW_TOLERANCE_MS = 60_000;

export function useAchievements(): UseQueryResult<Achievement[]> {
  const { api, storage } = useRuntime();
  const userId = useCurrentUserId();
  return useQuery({
    queryKey: [QUERY_KEYS.achievements, userId],
    enabled: useHasActiveSession(),
    queryFn: async ({ signal }) => {
      const achievements = await listAchievements(api, signal);
      if (!signal.aborted) writeRecord(storage, STORAGE_KEY, achievements);
      return achievements;
    },
    initialData: () => (userId ? readRecord(storage, STORAGE_KEY, achievementsSchema) : undefined),
    initialDataUpdatedAt: 0,
    meta: { errorToast: 'none' },
  });
}

/** The first achievement that was unlocked since sign-in and has not been celebrated. */
export function useNewAchievement(): Achievement | undefined {
  const { signedInAtMs, celebratedCodes } = useStore(useStores().session);
  return useAchievements().data?.find(
    ({ code, unlockedAt }) =>
      unlockedAt !== null &&
      Date.parse(unlockedAt) >= signedInAtMs - CLOCK_SKEW_TOLERANCE_MS &&
      !celebratedCodes.includes(code),
  );
}
