import { setTimeout as sleep } from 'node:timers/promises';
import {
  HOUR_MS,
  type Command,
  type FailedCommand,
  type Page,
  type PageQuery,
} from '@stayfob/contracts';
import { and, eq, getTableColumns, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/Database';
import { createPagination } from '../database/pagination';
import { commands } from '../models/Command';
import { devices } from '../models/Device';
import { requireRecord } from '../utils/ApiError';
import { addMilliseconds } from '../utils/clock';
import type { DatabaseContext } from './context';
import { deviceLocationName } from './deviceQueryService';
import type { ReadScope } from './hotelScope';
import type { Caller } from './sessionService';

const POLL_INTERVAL_MS = 50;

const { hotel_id, late_reply_ok, ...commandColumns } = getTableColumns(commands);

export function selectCommand(executor: Executor, id: string, condition?: SQL): Promise<Command[]> {
  return executor
    .select(commandColumns)
    .from(commands)
    .where(and(eq(commands.id, id), condition));
}

/** Staff can read their hotel's commands, and guests their own. */
export async function getCommand(executor: Executor, caller: Caller, id: string): Promise<Command> {
  const isVisible = caller.hotel_id
    ? eq(commands.hotel_id, caller.hotel_id)
    : eq(commands.user_id, caller.user_id);
  return requireRecord(await selectCommand(executor, id, isVisible), 'command_id', id);
}

/** Resolves when each command that exists now has a final status, or when `signal` aborts. */
export async function waitForPendingCommands(
  { database, clock }: DatabaseContext,
  signal: AbortSignal,
): Promise<void> {
  const isAwaited = and(
    eq(commands.status, 'pending'),
    lte(commands.created_at, clock.now().toISOString()),
  );
  while (!signal.aborted && (await database.pool.$count(commands, isAwaited)) > 0)
    await sleep(POLL_INTERVAL_MS);
}

/** Matches the hotel's failed and timed-out commands of the last hour. */
function isRecentFailure({ hotelId, now }: ReadScope): SQL | undefined {
  return and(
    eq(commands.hotel_id, hotelId),
    sql`${commands.status} in ('failed', 'timeout')`,
    gt(commands.created_at, addMilliseconds(now, -HOUR_MS).toISOString()),
  );
}

export function countFailedCommands(scope: ReadScope): Promise<number> {
  return scope.executor.$count(commands, isRecentFailure(scope));
}

export async function listFailedCommands(
  scope: ReadScope,
  query: PageQuery,
): Promise<Page<FailedCommand>> {
  const pagination = createPagination(commands, 'created_at', 'descending', query);
  const rows = await scope.executor
    .select({
      ...commandColumns,
      device_name: devices.name,
      device_type: devices.type,
      room_id: devices.room_id,
      area_id: devices.area_id,
      location_name: deviceLocationName,
    })
    .from(commands)
    .innerJoin(devices, eq(devices.id, commands.device_id))
    .where(and(isRecentFailure(scope), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.createPage(rows);
}
