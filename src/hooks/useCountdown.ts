import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds that remain of `durationSeconds`, counted from the first render. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause while the member reads the code in another app, so ticks are not counted.
    const endTime = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => {
      const seconds = Math.max(Math.ceil((endTime - Date.now()) / 1000), 0);
      setRemainingSeconds(seconds);
      if (seconds === 0) {
        clearInterval(timer);
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}
