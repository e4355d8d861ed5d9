import DataLoader from 'dataloader';
import type { Executor } from './Database';
import { memoizeByExecutor } from './statements';

/** Bounds a statement's duration, and lets PostgreSQL and this process work at the same time. */
const MAX_BATCH_SIZE = 16;

/**
 * Returns a function for one item. Calls in the same event-loop iteration share one statement and
 * one commit. `executeBatch` returns the results in the order of its items.
 */
export function defineBatch<Item, Result>(
  executeBatch: (executor: Executor, items: readonly Item[]) => Promise<Result[]>,
) {
  const getLoader = memoizeByExecutor(
    (executor) =>
      new DataLoader<Item, Result>((items) => executeBatch(executor, items), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (executor: Executor, item: Item): Promise<Result> => getLoader(executor).load(item);
}
