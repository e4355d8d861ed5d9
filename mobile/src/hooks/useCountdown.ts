import { SECOND_MS } from '@stayfob/contracts';
import { useCallback, useEffect, useState } from 'react';

const createCountdown = (seconds: number) => ({
  endTime: Date.now() + seconds * SECOND_MS,
  remainingSeconds: seconds,
});

/** Counts down to 0 by the wall clock, which keeps running while the app is in the background. */
export function useCountdown(initialSeconds = 0) {
  const [countdown, setCountdown] = useState(() => createCountdown(initialSeconds));

  useEffect(() => {
    if (countdown.remainingSeconds === 0) return;
    const timer = setTimeout(() => {
      const seconds = Math.round((countdown.endTime - Date.now()) / SECOND_MS);
      // The upper bound ends the countdown on time if the clock is set back.
      setCountdown({
        ...countdown,
        remainingSeconds: Math.max(0, Math.min(seconds, countdown.remainingSeconds - 1)),
      });
    }, SECOND_MS);
    return () => clearTimeout(timer);
  }, [countdown]);

  const startCountdown = useCallback(
    (seconds: number) => setCountdown(createCountdown(seconds)),
    [],
  );
  return { remainingSeconds: countdown.remainingSeconds, startCountdown };
}
