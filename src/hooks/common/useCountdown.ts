import { useEffect, useState } from 'react';

/** The whole seconds left of `durationS`, counted from `startTimeMs`. */
export function useCountdown(startTimeMs: number, durationS: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedS = Math.floor(Math.max(0, nowMs - startTimeMs) / 1000);
  const remainingS = Math.max(0, durationS - elapsedS);
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingS;
}
