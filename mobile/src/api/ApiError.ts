import {
  HTTP_STATUS_BY_REASON,
  type ErrorBody,
  type ErrorDetail,
  type Reason,
} from '@stayfob/contracts';

/** `network`: the API sent no response, so the request may or may not have taken effect. */
export type ApiErrorReason = Reason | 'network';

/** The rejection value of every API call. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly reason: ApiErrorReason;
  readonly detail: ErrorDetail | undefined;

  constructor(body: Omit<ErrorBody, 'reason'> & { reason: ApiErrorReason }) {
    super(body.message);
    this.reason = body.reason;
    this.detail = body.detail;
  }

  /** True for a 4xx response: the server did not perform the request. */
  get isRefusal(): boolean {
    return this.reason !== 'network' && HTTP_STATUS_BY_REASON[this.reason] < 500;
  }

  get retryAfterSeconds(): number | undefined {
    return this.detail?.code === 'retry_after' ? this.detail.seconds : undefined;
  }
}

export function hasReason(error: unknown, reason: ApiErrorReason): boolean {
  return error instanceof ApiError && error.reason === reason;
}
