import type { Instant } from '@stayfob/contracts';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * Estimates the server's time as an offset from the monotonic clock, so that the phone's wall clock
 * has no effect. A sample is applied on arrival without latency compensation, and the monotonic
 * clock pauses during sleep: a synchronized estimate can be behind the server, but never ahead.
 */
class ServerClock {
  /** False until a response has supplied `server_time`. */
  isSynchronized = false;
  private offsetMs = Date.now() - performance.now();
  private readonly listeners = new Set<() => void>();

  /** Returns the server's epoch milliseconds at `monotonicTime`, a `performance.now()` value. */
  getTime(monotonicTime = performance.now()): number {
    return Math.round(monotonicTime + this.offsetMs);
  }

  synchronize(serverTime: Instant): void {
    this.isSynchronized = true;
    this.setTime(Date.parse(serverTime));
  }

  /** Estimates from a persisted sample. `receivedAt` is its arrival on the phone's wall clock. */
  restore(serverTime: Instant, receivedAt: number): void {
    this.isSynchronized = false;
    this.setTime(Date.parse(serverTime) + Math.max(0, Date.now() - receivedAt));
  }

  /** Calls `listener` after each correction. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls `callback` once the estimate reaches `time`. Returns a function that cancels. */
  schedule(time: number, callback: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const startTimer = () => {
      clearTimeout(timer);
      const delayMs = Math.min(Math.max(0, time - this.getTime()), MAX_TIMER_DELAY_MS);
      timer = setTimeout(() => {
        if (this.getTime() < time) return startTimer();
        unsubscribe();
        callback();
      }, delayMs);
    };
    const unsubscribe = this.subscribe(startTimer);
    startTimer();
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  private setTime(time: number): void {
    this.offsetMs = time - performance.now();
    this.listeners.forEach((listener) => listener());
  }
}

export const serverClock = new ServerClock();
