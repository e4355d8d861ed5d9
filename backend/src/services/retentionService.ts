import { setTimeout as sleep } from 'node:timers/promises';
import {
  ACCESS_LOG_RETENTION_DAYS,
  ATTEMPT_RETENTION_MS,
  DAY_MS,
  EMAIL_QUEUE_RETENTION_DAYS,
} from '@stayfob/contracts';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { matchSubquery } from '../database/statements';
import { accessEvents } from '../models/AccessEvent';
import { attempts } from '../models/Attempt';
import { commands } from '../models/Command';
import { queuedEmails } from '../models/QueuedEmail';
import { sessions } from '../models/Session';
import { signInCodes } from '../models/SignInCode';
import { addMilliseconds } from '../utils/clock';
import type { DatabaseContext } from './context';

interface RetentionRule {
  table: PgTable & { id: AnyPgColumn };
  timeColumn: AnyPgColumn;
  retentionMs: number;
  condition?: SQL;
}

const ACCESS_LOG_RETENTION_MS = ACCESS_LOG_RETENTION_DAYS * DAY_MS;

const RETENTION_RULES: RetentionRule[] = [
  { table: signInCodes, timeColumn: signInCodes.expires_at, retentionMs: 0 },
  { table: sessions, timeColumn: sessions.expires_at, retentionMs: 0 },
  { table: attempts, timeColumn: attempts.at, retentionMs: ATTEMPT_RETENTION_MS },
  {
    table: queuedEmails,
    timeColumn: queuedEmails.created_at,
    retentionMs: EMAIL_QUEUE_RETENTION_DAYS * DAY_MS,
  },
  {
    table: accessEvents,
    timeColumn: accessEvents.at,
    retentionMs: ACCESS_LOG_RETENTION_MS,
    condition: eq(accessEvents.result, 'denied'),
  },
  // Cascades to the granted events, each of which has its command's time.
  { table: commands, timeColumn: commands.created_at, retentionMs: ACCESS_LOG_RETENTION_MS },
];

/** Small batches with pauses between them leave the database's capacity to commands. */
const BATCH_SIZE = 200;
const BATCH_PAUSE_MS = 25;

export async function purgeExpiredRecords(
  { database, clock }: DatabaseContext,
  signal?: AbortSignal,
): Promise<void> {
  const { backgroundPool } = database;
  for (const { table, timeColumn, retentionMs, condition } of RETENTION_RULES) {
    const cutoff = addMilliseconds(clock.now(), -retentionMs).toISOString();
    const expiredIds = backgroundPool
      .select({ id: table.id })
      .from(table)
      .where(and(lte(timeColumn, cutoff), condition))
      .orderBy(timeColumn)
      .limit(BATCH_SIZE);
    while (!signal?.aborted) {
      const { rowCount } = await backgroundPool
        .delete(table)
        .where(matchSubquery(table.id, expiredIds));
      if (rowCount !== BATCH_SIZE) break;
      await sleep(BATCH_PAUSE_MS);
    }
  }
}
