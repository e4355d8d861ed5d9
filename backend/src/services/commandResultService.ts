import type { CommandReply, CommandStatus, CommandUpdateEvent, Instant } from '@stayfob/contracts';
import { and, eq, lte, sql } from 'drizzle-orm';
import { defineBatch } from '../database/batching';
import { memoizeByExecutor, defineStatement, matchSubquery } from '../database/statements';
import { commands } from '../models/Command';
import { devices } from '../models/Device';
import { filterReportedState } from '../policies/deviceState';
import { requireRecord } from '../utils/ApiError';
import type { ServiceContext } from './context';
import {
  createStateEvent,
  MERGE_STATE_SQL,
  type MergedState,
  type StateMergeParams,
} from './deviceStateService';
import { createAppEvent, type AppEvent } from './events';

/** The device that a command was dispatched to. */
export interface CommandTarget extends Omit<StateMergeParams, 'state'> {
  hotel_id: string;
}

export async function loadCommandTarget(
  { database }: ServiceContext,
  hotelId: string,
  commandId: string,
): Promise<CommandTarget> {
  const rows = await database.pool
    .select({
      hotel_id: devices.hotel_id,
      device_id: devices.id,
      device_type: devices.type,
      gateway_address: devices.gateway_address,
    })
    .from(commands)
    .innerJoin(devices, eq(devices.id, commands.device_id))
    .where(and(eq(commands.id, commandId), eq(commands.hotel_id, hotelId)));
  return requireRecord(rows, 'command_id', commandId);
}

interface ReplyParams extends StateMergeParams {
  command_id: string;
  ok: boolean;
  error: string | null | undefined;
  now: Instant;
}

type ReplyRow = {
  command_id: string;
  user_id: string;
  status: CommandStatus;
  error: string | null;
} & (MergedState | { state: null });

// The row lock makes the first of reply and timeout win. A second reply matches no row.
const IS_IN_TIME_SQL = `(status = 'pending' and now < expires_at)`;
const executeStore = defineStatement<{ replies: string }, ReplyRow>(
  'store_replies',
  `with report as (
    update commands set
      status = case when not ${IS_IN_TIME_SQL} then 'timeout' when ok then 'acked' else 'failed' end::command_status,
      error = case when ${IS_IN_TIME_SQL} and not ok then reply.error end,
      finished_at = coalesce(finished_at, now),
      late_reply_at = case when not ${IS_IN_TIME_SQL} then now end,
      late_reply_ok = case when not ${IS_IN_TIME_SQL} then ok end
    from json_to_recordset($replies) as reply (command_id uuid, ok bool, error text, now timestamptz,
      device_type device_type, gateway_address text, state jsonb)
    where id = command_id and status in ('pending', 'timeout') and late_reply_at is null
    returning command_id, user_id, status, commands.error, device_id, device_type, gateway_address, state
  ), device as (${MERGE_STATE_SQL})
  select command_id, user_id, status, error, device.* from report left join device using (device_id)`,
);

/** The caller passes at most one reply per device at a time. */
const storeReply = defineBatch(async (executor, replies: readonly ReplyParams[]) => {
  const rows = await executeStore(executor, { replies: JSON.stringify(replies) });
  return replies.map((reply) => rows.find((row) => row.command_id === reply.command_id));
});

function createReplyEvents(
  { hotel_id, device_id }: CommandTarget,
  commandId: string,
  row: ReplyRow,
  now: Date,
): AppEvent[] {
  const update: CommandUpdateEvent = {
    command_id: commandId,
    device_id,
    status: row.status,
    error: row.error,
    state: row.state,
  };
  const sharedUpdate = createAppEvent(
    { hotel_id, guest_user_id: row.user_id },
    'command:update',
    update,
  );
  if (!row.state) return [sharedUpdate];
  const stateEvent = createStateEvent(hotel_id, row, now);
  if (row.guest_user_id === row.user_id) return [stateEvent, sharedUpdate];
  // The sender may not see the state of an area's device, or of a room after leaving it.
  return [
    stateEvent,
    createAppEvent({ hotel_id }, 'command:update', update),
    createAppEvent({ guest_user_id: row.user_id }, 'command:update', { ...update, state: null }),
  ];
}

export async function recordReply(
  { database, events }: ServiceContext,
  target: CommandTarget,
  reply: CommandReply,
  receivedAt: Date,
): Promise<void> {
  const row = await storeReply(database.commandPool, {
    command_id: reply.command_id,
    ok: reply.ok,
    error: reply.error,
    state: filterReportedState(target.device_type, reply.state ?? {}),
    now: receivedAt.toISOString(),
    ...target,
  });
  if (row) events.publishNow(createReplyEvents(target, reply.command_id, row, receivedAt));
}

const getExpiryQuery = memoizeByExecutor((executor) => {
  const now = sql`${sql.placeholder('now')}`;
  const expiredIds = executor
    .select({ id: commands.id })
    .from(commands)
    .where(and(sql`status = 'pending'`, lte(commands.expires_at, now)))
    .for('no key update', { skipLocked: true });
  return executor
    .update(commands)
    .set({ status: 'timeout', finished_at: now })
    .where(matchSubquery(commands.id, expiredIds))
    .returning({
      command_id: commands.id,
      device_id: commands.device_id,
      hotel_id: commands.hotel_id,
      guest_user_id: commands.user_id,
    })
    .prepare('expire_pending_commands');
});

export async function expirePendingCommands({
  database,
  clock,
  events,
}: ServiceContext): Promise<void> {
  const rows = await getExpiryQuery(database.commandPool).execute({
    now: clock.now().toISOString(),
  });
  events.publishNow(
    rows.map(({ command_id, device_id, ...audience }) =>
      createAppEvent(audience, 'command:update', {
        command_id,
        device_id,
        status: 'timeout',
        error: null,
        state: null,
      }),
    ),
  );
}
