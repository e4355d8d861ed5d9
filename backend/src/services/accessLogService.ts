import type { AccessEvent, AccessEventQuery, Page } from '@stayfob/contracts';
import { and, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { createPagination } from '../database/pagination';
import { matchOptional } from '../database/statements';
import { accessEvents } from '../models/AccessEvent';
import { areas } from '../models/Area';
import { commands } from '../models/Command';
import { rooms } from '../models/Room';
import { isCheckedIn, stays } from '../models/Stay';
import { users } from '../models/User';
import { createNotFoundError } from '../utils/ApiError';
import type { DatabaseContext } from './context';
import { createReadScope, type ReadScope } from './hotelScope';
import type { Caller } from './sessionService';

async function selectEvents(
  { executor, hotelId }: ReadScope,
  query: AccessEventQuery,
): Promise<Page<AccessEvent>> {
  const pagination = createPagination(accessEvents, 'at', 'descending', query);
  // All events of a stay have the stay's user, so the user_id index also serves the stay_id filter.
  const stayUserId =
    query.stay_id &&
    executor.select({ id: stays.guest_user_id }).from(stays).where(eq(stays.id, query.stay_id));
  const rows = await executor
    .select({
      ...getTableColumns(accessEvents),
      user_email: users.email,
      user_name: sql<string>`coalesce(${stays.surname}, ${users.display_name})`,
      command_status: commands.status,
      command_error: commands.error,
      late_reply_at: commands.late_reply_at,
      late_reply_ok: commands.late_reply_ok,
    })
    .from(accessEvents)
    .innerJoin(users, eq(users.id, accessEvents.user_id))
    .leftJoin(stays, eq(stays.id, accessEvents.stay_id))
    .leftJoin(commands, eq(commands.id, accessEvents.command_id))
    .where(
      and(
        eq(accessEvents.hotel_id, hotelId),
        pagination.condition,
        matchOptional(accessEvents.target_id, query.room_id),
        matchOptional(accessEvents.target_id, query.area_id),
        matchOptional(accessEvents.user_id, query.user_id),
        matchOptional(accessEvents.stay_id, query.stay_id),
        stayUserId ? eq(accessEvents.user_id, stayUserId) : undefined,
        matchOptional(accessEvents.result, query.result),
        query.from && gte(accessEvents.at, query.from.toISOString()),
        query.to && lt(accessEvents.at, query.to.toISOString()),
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.createPage(rows);
}

const FILTER_TABLES = [
  ['room_id', rooms],
  ['area_id', areas],
  ['stay_id', stays],
] as const;

/** Accepts deleted rooms and areas, whose events remain in the log. */
async function verifyFilterIds(
  { executor, hotelId }: ReadScope,
  query: AccessEventQuery,
): Promise<void> {
  for (const [idName, table] of FILTER_TABLES) {
    const id = query[idName];
    if (
      id &&
      (await executor.$count(table, and(eq(table.id, id), eq(table.hotel_id, hotelId)))) === 0
    ) {
      throw createNotFoundError(idName, id);
    }
  }
}

/** Staff receive their hotel's events, and a guest the events of the `checked_in` stay. */
export async function listAccessEvents(
  context: DatabaseContext,
  caller: Caller,
  query: AccessEventQuery,
): Promise<Page<AccessEvent>> {
  if (caller.hotel_id) {
    const scope = createReadScope(context, caller.hotel_id);
    await verifyFilterIds(scope, query);
    return selectEvents(scope, query);
  }
  const [stay] = await context.database.pool
    .select({ id: stays.id, hotel_id: stays.hotel_id })
    .from(stays)
    .where(and(eq(stays.guest_user_id, caller.user_id), isCheckedIn));
  if (!stay) return { items: [], next_cursor: null };
  return selectEvents(createReadScope(context, stay.hotel_id), {
    ...query,
    user_id: undefined,
    stay_id: stay.id,
  });
}
