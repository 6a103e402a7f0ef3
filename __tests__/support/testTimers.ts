// Jest's fake timers would make every findBy query expire before the real server can answer. So
// timers stay real, and the long ones are tracked for a test to run early.

import { act } from '@testing-library/react-native';

const MIN_TRACKED_DELAY_MS = 1000;

const {
  setTimeout: setRealTimeout,
  setInterval: setRealInterval,
  clearTimeout: clearRealTimer,
} = globalThis;
const pendingTimers = new Map<number, { remainingMs: number; callback: () => void }>();

function clearTimer(handle: number) {
  pendingTimers.delete(handle);
  clearRealTimer(handle);
}

function createScheduler({ isRepeating }: { isRepeating: boolean }) {
  return (handler: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) => {
    const handle: number = (isRepeating ? setRealInterval : setRealTimeout)(
      callback as TimerHandler,
      delayMs,
    );
    const timer = { remainingMs: delayMs, callback };
    function callback() {
      timer.remainingMs = delayMs;
      if (!isRepeating) clearTimer(handle);
      handler(...args);
    }
    if (delayMs >= MIN_TRACKED_DELAY_MS) pendingTimers.set(handle, timer);
    return handle;
  };
}

export function trackTimers() {
  Object.assign(globalThis, {
    setTimeout: createScheduler({ isRepeating: false }),
    setInterval: createScheduler({ isRepeating: true }),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  });
}

export function clearTrackedTimers() {
  [...pendingTimers.keys()].forEach(clearTimer);
}

/** Runs, once each, the pending timers of 1 s or more that expire within `durationMs`. */
export async function advanceTimers(durationMs: number) {
  const timers = [...pendingTimers].sort(
    ([, first], [, second]) => first.remainingMs - second.remainingMs,
  );
  for (const [handle, timer] of timers) {
    timer.remainingMs -= durationMs;
    if (timer.remainingMs <= 0 && pendingTimers.has(handle)) {
      await act(async () => timer.callback());
    }
  }
}
