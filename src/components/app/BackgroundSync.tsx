import { useEffect } from 'react';

import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useLibrarySync } from '@/hooks/library/useLibrary';
import { subscribeToDeviceEvents } from '@/runtime/deviceEvents';

/** Keeps the phone's data current on every screen. It renders nothing. */
export function BackgroundSync(): null {
  const runtime = useRuntime();
  useEffect(() => subscribeToDeviceEvents(runtime), [runtime]);
  useEffect(() => runtime.syncEngine.startEngine(), [runtime]);
  useAccountSync();
  useLibrarySync();
  return null;
}
