import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE prefixes: connection, transaction rollback, resources, operator intervention, read-only. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|40|53|57|25006)/;
const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** Wraps a failure of a direct `pg` call as Drizzle wraps its own, so that both are handled alike. */
export function throwQueryError(cause: Error): never {
  throw new DrizzleQueryError('', [], cause);
}

export function isQueryError(error: unknown): error is DrizzleQueryError {
  return error instanceof DrizzleQueryError;
}

export function isUnavailableError(error: unknown): boolean {
  if (!isQueryError(error)) return false;
  const { cause } = error;
  // Socket errors and client-side timeouts have no SQLSTATE.
  if (!(cause instanceof pg.DatabaseError)) return true;
  return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
}

export function isUniqueViolation(error: unknown): boolean {
  return (
    isQueryError(error) &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === UNIQUE_VIOLATION_SQLSTATE
  );
}

export function describeQueryError({ cause }: DrizzleQueryError): string {
  // The message of a data exception (SQLSTATE class 22) quotes the rejected value.
  if (cause instanceof pg.DatabaseError && cause.code?.startsWith('22')) {
    return `database error: sqlstate=${cause.code}`;
  }
  // A host name with several addresses fails with an AggregateError whose message is empty.
  return `database error: ${cause instanceof AggregateError ? cause.errors.join(', ') : cause?.message}`;
}
