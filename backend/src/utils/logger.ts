import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { describeQueryError, isQueryError } from '../database/errors';

export type { Logger };

/** Returns one line that contains no SQL and no query parameter. */
export function describeError(error: unknown): string {
  if (isQueryError(error)) return describeQueryError(error);
  return error instanceof Error ? error.message : String(error);
}

function serializeError(error: unknown) {
  // `stack` starts with `message`, which for a query error contains the SQL and its parameters.
  const stack = error instanceof Error ? error.stack?.replace(error.message, '') : undefined;
  return { message: describeError(error), stack };
}

/** Log errors under the `error` key, whose serializer removes SQL and query parameters. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
