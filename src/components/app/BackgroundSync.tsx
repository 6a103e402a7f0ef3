import { useEffect } from 'react';

import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useDownloadSync } from '@/hooks/downloads/useDownloadSync';
import { useLibrarySync } from '@/hooks/library/useLibrary';
import { useSubscriptionSync } from '@/hooks/premium/useSubscriptionSync';
import { useTripListSync } from '@/hooks/trips/useTrips';
import { subscribeToDeviceEvents } from '@/runtime/deviceEvents';

/** Keeps the phone's data current on every screen. It renders nothing. */
export function BackgroundSync(): null {
  const runtime = useRuntime();
  useEffect(() => subscribeToDeviceEvents(runtime), [runtime]);
  useEffect(() => runtime.syncEngine.startEngine(), [runtime]);
  useAccountSync();
  useDownloadSync();
  useLibrarySync();
  useTripListSync();
  useSubscriptionSync();
  return null;
}
