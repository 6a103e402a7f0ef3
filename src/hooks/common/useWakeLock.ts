import { noop } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Prevents auto-lock, which suspends the app, while `isEnabled`. A refusal is ignored. */
export function useWakeLock(isEnabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return;
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  }, [isEnabled, tag]);
}
