import type { Instant, LocalDate } from '@stayfob/contracts';
import { useCallback, useSyncExternalStore } from 'react';
import { getLocalDate } from '../utils/localDate';
import { serverClock } from '../utils/serverClock';
import { getNextMidnight } from '../utils/stayTransitions';

/** Calls `listener` after each clock correction and at each time that `getNextTime` returns. */
function subscribeToClock(listener: () => void, getNextTime: (now: number) => number) {
  let cancelTimer: (() => void) | undefined;
  function handleChange() {
    cancelTimer?.();
    const now = serverClock.getTime();
    const nextTime = getNextTime(now);
    if (nextTime > now) cancelTimer = serverClock.schedule(nextTime, handleChange);
    listener();
  }
  const unsubscribe = serverClock.subscribe(handleChange);
  handleChange();
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

/** Returns whether the server's time has reached `instant`, and re-renders when it does. */
export function useHasPassed(instant: Instant | null): boolean {
  const time = instant === null ? NaN : Date.parse(instant);
  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(listener, () => time),
    [time],
  );
  return useSyncExternalStore(subscribe, () => serverClock.getTime() >= time);
}

/** Returns the current date in the hotel's `timeZone`, and re-renders at its midnight. */
export function useHotelDate(timeZone: string): LocalDate {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(listener, (now) => getNextMidnight(now, timeZone)),
    [timeZone],
  );
  return useSyncExternalStore(subscribe, () => getLocalDate(serverClock.getTime(), timeZone));
}
