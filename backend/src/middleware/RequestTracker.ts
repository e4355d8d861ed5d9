import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import { ApiError } from '../utils/ApiError';

const POLL_INTERVAL_MS = 20;

/** Counts active requests, and during shutdown refuses those that arrive on keep-alive connections. */
export class RequestTracker {
  private activeCount = 0;
  private isDraining = false;

  private readonly finishRequest = () => {
    this.activeCount--;
  };

  readonly trackRequest: RequestHandler = (_request, response, next) => {
    if (this.isDraining) {
      response.set('Connection', 'close');
      throw new ApiError('unavailable', 'the instance is shutting down');
    }
    this.activeCount++;
    response.on('close', this.finishRequest);
    next();
  };

  async drainRequests(signal: AbortSignal): Promise<void> {
    this.isDraining = true;
    while (this.activeCount > 0 && !signal.aborted) await sleep(POLL_INTERVAL_MS);
  }
}
