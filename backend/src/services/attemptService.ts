import { and, desc, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../database/Database';
import { getOnlyRow } from '../database/statements';
import { attempts } from '../models/Attempt';
import { getRetryDelayMs, type AttemptScope } from '../policies/attemptLimits';
import { createRateLimitError } from '../utils/ApiError';
import type { DatabaseContext } from './context';

/** Keyed by address and not by user id, so that deleting an account resets no limit. */
interface AttemptKey {
  scope: AttemptScope;
  email: string;
}

/** Throws `rate_limited` at the limit. Holds a lock on `key` until `transaction` ends. */
export async function enforceAttemptLimit(
  context: DatabaseContext,
  transaction: Transaction,
  { scope, email }: AttemptKey,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${scope}), hashtext(${email}))`,
  );
  const rows = await transaction
    .select({ at: attempts.at })
    .from(attempts)
    .where(and(eq(attempts.email, email), eq(attempts.scope, scope)))
    .orderBy(desc(attempts.at));
  const attemptTimes = rows.map((row) => row.at);
  const retryDelayMs = getRetryDelayMs(scope, attemptTimes, context.clock.now());
  if (retryDelayMs > 0) throw createRateLimitError(scope, retryDelayMs);
}

export async function insertAttempt(
  context: DatabaseContext,
  transaction: Transaction,
  key: AttemptKey,
) {
  const at = context.clock.now().toISOString();
  return getOnlyRow(
    await transaction
      .insert(attempts)
      .values({ ...key, at })
      .returning(),
  );
}

/** Runs `verify` within the limit. An undefined result counts as a failed attempt. */
export function runLimitedAttempt<Result>(
  context: DatabaseContext,
  key: AttemptKey,
  verify: (transaction: Transaction) => Promise<Result | undefined>,
): Promise<Result | undefined> {
  return context.database.runTransaction(async (transaction) => {
    await enforceAttemptLimit(context, transaction, key);
    const result = await verify(transaction);
    if (result === undefined) await insertAttempt(context, transaction, key);
    return result;
  });
}
