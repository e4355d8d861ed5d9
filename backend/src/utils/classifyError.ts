import { isUnavailableError } from '../database/errors';
import { ApiError } from './ApiError';
import { describeError, type Logger } from './logger';

/** Converts a thrown value to the error that a client may see, and logs unexpected ones. */
export function classifyError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (isUnavailableError(error)) {
    logger.warn(describeError(error));
    return new ApiError('unavailable', 'the database is unavailable');
  }
  logger.error({ error }, 'unhandled error');
  return new ApiError('internal_error', 'unhandled error; see the server log');
}
