import { HTTP_STATUS_BY_REASON, MAX_BODY_BYTES } from '@stayfob/contracts';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError, createValidationError } from '../utils/ApiError';
import { classifyError } from '../utils/classifyError';
import type { Logger } from '../utils/logger';

/** Converts the 4xx errors of Express and its body parser, whose messages can quote the body. */
function convertHttpError(error: unknown): unknown {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413)
    return new ApiError('payload_too_large', `the body exceeds ${MAX_BODY_BYTES} bytes`);
  if (status >= 500) return error;
  const message =
    error instanceof URIError
      ? 'the path has invalid percent-encoding'
      : 'the body must be a JSON object in UTF-8';
  return createValidationError({ path: '', message });
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `no route has this path and method=${request.method}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const apiError = classifyError(convertHttpError(error), logger);
    if (apiError.detail?.code === 'retry_after')
      response.set('Retry-After', String(apiError.detail.seconds));
    response.status(HTTP_STATUS_BY_REASON[apiError.reason]).json(apiError);
  };
}
