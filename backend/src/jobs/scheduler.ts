import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@stayfob/contracts';
import { describeError, type Logger } from '../utils/logger';

const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;

export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
  run(signal: AbortSignal): Promise<void> | void;
}

async function repeatJob(job: Job, logger: Logger, signal: AbortSignal): Promise<void> {
  let previousFailure: string | undefined;
  while (!signal.aborted) {
    let failure: string | undefined;
    try {
      await job.run(signal);
    } catch (error) {
      failure = describeError(error);
    }
    // An outage is logged at its start and at its end, and not on every run.
    if (failure && failure !== previousFailure) logger.error({ job: job.name }, failure);
    if (!failure && previousFailure) logger.info({ job: job.name }, 'job recovered');
    previousFailure = failure;
    const delayMs = failure ? Math.min(job.intervalMs, MAX_RETRY_DELAY_MS) : job.intervalMs;
    await sleep(delayMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs each job at once and then repeatedly. The returned function waits for the active runs. */
export function startScheduler(jobs: Job[], logger: Logger): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map((job) => repeatJob(job, logger, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
