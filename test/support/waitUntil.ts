import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | false | undefined | Promise<Value | false | undefined>,
  timeoutMs = 15_000,
) {
  const signal = AbortSignal.timeout(timeoutMs);
  while (!signal.aborted) {
    const value = await getValue();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(`condition is false after timeout_ms=${timeoutMs}: ${String(getValue)}`);
}
