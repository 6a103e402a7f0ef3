import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward and stops it there for the rest of the test. Timers stay real. */
export function advanceClock(durationS: number) {
  vi.setSystemTime(Date.now() + durationS * 1000);
  onTestFinished(() => void vi.useRealTimers());
}
