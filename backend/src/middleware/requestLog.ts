import type { RequestHandler } from 'express';
import type { Logger } from '../utils/logger';

/** Logs the route's pattern and not the URL, whose query can hold an e-mail address. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const duration_ms = Math.round(performance.now() - startMs);
      logger.debug(
        { method: request.method, route, status: response.statusCode, duration_ms },
        'request',
      );
    });
    next();
  };
}
