import {
  normalizeSurname,
  typedCodeSchema,
  type LocalDate,
  type Page,
  type Stay,
  type StayQuery,
  type StayStatus,
} from '@stayfob/contracts';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  ne,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { createPagination } from '../database/pagination';
import { matchOptional, matchSubquery } from '../database/statements';
import { areaGrants } from '../models/AreaGrant';
import { rooms } from '../models/Room';
import { roomTypes } from '../models/RoomType';
import { stays, type StayRow } from '../models/Stay';
import { getLocalDate } from '../policies/hotelTime';
import { ApiError, requireRecord } from '../utils/ApiError';
import { isHotelRecord, type ReadScope } from './hotelScope';
import { getHotel } from './hotelService';

/** A shorter search text would match unrelated booking codes by chance. */
const MIN_CODE_SEARCH_LENGTH = 4;

const { surname_key, version, ...stayColumns } = getTableColumns(stays);

const stayGrants = sql<Stay['grants']>`(
  select coalesce(json_agg(${areaGrants} order by ${areaGrants.id}), '[]')
  from ${areaGrants} where ${areaGrants.stay_id} = ${stays.id})`;

function selectStays({ executor, hotelId }: ReadScope, condition: SQL) {
  return executor
    .select({
      ...stayColumns,
      room_type_name: roomTypes.name,
      room_number: rooms.number,
      grants: stayGrants,
    })
    .from(stays)
    .innerJoin(roomTypes, eq(roomTypes.id, stays.room_type_id))
    .leftJoin(rooms, eq(rooms.id, stays.room_id))
    .where(and(eq(stays.hotel_id, hotelId), condition));
}

/** Uses strpos and not LIKE, so that `%` and `_` in `text` are literal. */
function containsText(column: SQLWrapper, text: string | SQL): SQL | undefined {
  return text === '' ? undefined : sql`strpos(${column}, ${text}) > 0`;
}

function createSearchCondition({ executor, hotelId }: ReadScope, search: string): SQL | undefined {
  const matchingRoomIds = executor
    .select({ id: rooms.id })
    .from(rooms)
    .where(
      and(
        isHotelRecord(rooms, hotelId),
        containsText(sql`lower(${rooms.number})`, sql`lower(${search})`),
      ),
    );
  const code = typedCodeSchema.parse(search);
  return or(
    containsText(stays.guest_email, search.toLowerCase()),
    containsText(surname_key, normalizeSurname(search)),
    code.length >= MIN_CODE_SEARCH_LENGTH ? containsText(stays.booking_code, code) : undefined,
    inArray(stays.room_id, matchingRoomIds),
  );
}

/** Matches the uncancelled stays that start, or end, on `date`. */
export function isDueOn(kind: NonNullable<StayQuery['today']>, date: LocalDate): SQL | undefined {
  return and(
    eq(kind === 'arrivals' ? stays.starts_on : stays.ends_on, date),
    ne(stays.status, 'cancelled'),
  );
}

export async function getHotelDate({ executor, hotelId, now }: ReadScope): Promise<LocalDate> {
  return getLocalDate(now, (await getHotel(executor, hotelId)).timezone);
}

export async function listStays(scope: ReadScope, query: StayQuery): Promise<Page<Stay>> {
  const direction = query.status === 'booked' ? 'ascending' : 'descending';
  const pagination = createPagination(stays, 'starts_on', direction, query);
  const pageIds = scope.executor
    .select({ id: stays.id })
    .from(stays)
    .where(
      and(
        eq(stays.hotel_id, scope.hotelId),
        pagination.condition,
        matchOptional(stays.status, query.status),
        query.search ? createSearchCondition(scope, query.search) : undefined,
        query.today && isDueOn(query.today, await getHotelDate(scope)),
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  const rows = await selectStays(scope, matchSubquery(stays.id, pageIds)).orderBy(
    ...pagination.order,
  );
  return pagination.createPage(rows);
}

export async function getStay(scope: ReadScope, id: string): Promise<Stay> {
  return requireRecord(await selectStays(scope, eq(stays.id, id)), 'stay_id', id);
}

export function verifyStayStatus({ id, status }: StayRow, ...expectedStatuses: StayStatus[]): void {
  if (expectedStatuses.includes(status)) return;
  throw new ApiError(
    'invalid_status',
    `stay_id=${id} has status=${status}, expected ${expectedStatuses.join(' or ')}`,
    { code: 'stay_status', status },
  );
}

/** Throws `not_found` for another hotel's stay, and `invalid_status` for another status. */
export async function loadStayInStatus(
  { executor, hotelId }: ReadScope,
  id: string,
  ...expectedStatuses: StayStatus[]
): Promise<StayRow> {
  const rows = await executor
    .select()
    .from(stays)
    .where(and(eq(stays.id, id), eq(stays.hotel_id, hotelId)));
  const stay = requireRecord(rows, 'stay_id', id);
  verifyStayStatus(stay, ...expectedStatuses);
  return stay;
}
