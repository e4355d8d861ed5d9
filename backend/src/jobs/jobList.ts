import { HOUR_MS, SECOND_MS } from '@stayfob/contracts';
import { checkOutOverdueStays } from '../services/checkOutService';
import { expirePendingCommands } from '../services/commandResultService';
import type { ServiceContext } from '../services/context';
import { markOfflineDevices } from '../services/heartbeatService';
import { sendQueuedEmails } from '../services/outboxService';
import { purgeExpiredRecords } from '../services/retentionService';
import type { Job } from './scheduler';

type JobFunction = (context: ServiceContext, signal: AbortSignal) => Promise<void>;

/** Each function is idempotent, is safe on several instances, and catches up after downtime. */
const JOB_INTERVALS: [JobFunction, intervalMs: number][] = [
  [expirePendingCommands, 200],
  [markOfflineDevices, 3 * SECOND_MS],
  [checkOutOverdueStays, 3 * SECOND_MS],
  [sendQueuedEmails, SECOND_MS],
  [purgeExpiredRecords, HOUR_MS],
];

export function createJobs(context: ServiceContext): Job[] {
  return JOB_INTERVALS.map(([runJob, intervalMs]) => ({
    name: runJob.name,
    intervalMs,
    run: (signal) => runJob(context, signal),
  }));
}
