import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { Coverage } from '@/models/download';

import { useIsOnline } from '../common/useIsOnline';

/** On a good connection the reply arrives within this time, so no notice flashes. */
const SLOW_RESPONSE_MS = 1_000;

interface OfflineFallback<Data> {
  /** The phone's answer, for as long as the server's is missing. */
  offlineData: Data | undefined;
  /** Set once the server's answer is slow or has failed, which the screen should then say. */
  offlineCoverage: Coverage | undefined;
}

function useIsSlow(isWaiting: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}

/** Answers in place of `query` with `readOfflineData`, which must be memoized. */
export function useOfflineFallback<Data>(
  query: Pick<UseQueryResult, 'data' | 'isEnabled' | 'isError' | 'isPlaceholderData'>,
  coverage: Coverage,
  readOfflineData: () => Data,
): OfflineFallback<Data> {
  const isOnline = useIsOnline();
  const isWaiting = query.isEnabled && (query.data === undefined || query.isPlaceholderData);
  const isSlow = useIsSlow(isWaiting);
  // Offline, a complete download replaces an earlier reply, which may be only a first page.
  const isActive = isWaiting || (!isOnline && coverage === 'full');
  const offlineData = useMemo(
    () => (isActive ? readOfflineData() : undefined),
    [isActive, readOfflineData],
  );
  const isServerUnavailable = isSlow || query.isError || !isOnline;
  return { offlineData, offlineCoverage: isActive && isServerUnavailable ? coverage : undefined };
}
