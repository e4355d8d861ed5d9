import {
  SECOND_MS,
  type ErrorBody,
  type ErrorDetail,
  type Reason,
  type ValidationIssue,
} from '@stayfob/contracts';
import { isUniqueViolation } from '../database/errors';

/** A refusal. Its message is returned to the caller and logged, so it holds no personal data. */
export class ApiError extends Error {
  constructor(
    readonly reason: Reason,
    message: string,
    readonly detail?: ErrorDetail,
    readonly issues?: ValidationIssue[],
  ) {
    super(message);
  }

  toJSON(): ErrorBody {
    return { reason: this.reason, message: this.message, issues: this.issues, detail: this.detail };
  }
}

export function createValidationError(...issues: ValidationIssue[]): ApiError {
  const descriptions = issues.map(({ path, message }) => (path ? `${path}: ${message}` : message));
  return new ApiError('invalid_request', descriptions.join('; '), undefined, issues);
}

export function createRateLimitError(limitName: string, retryDelayMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(retryDelayMs / SECOND_MS));
  return new ApiError('rate_limited', `limit=${limitName} is reached; retry after ${seconds} s`, {
    code: 'retry_after',
    seconds,
  });
}

export function createNotFoundError(idName: string, id: string): ApiError {
  return new ApiError('not_found', `${idName}=${id} was not found`);
}

/** Returns the first of `rows`, or throws `not_found`. */
export function requireRecord<Row>(rows: Row[], idName: string, id: string): Row {
  const [row] = rows;
  if (row === undefined) throw createNotFoundError(idName, id);
  return row;
}

/** Returns a rejection handler that reports a unique violation as a duplicate value of `field`. */
export function createDuplicateHandler(field: 'number' | 'gateway_address') {
  return (error: unknown): never => {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError('duplicate', `${field} must be unique within the hotel`, {
      code: 'duplicate_value',
      field,
    });
  };
}
