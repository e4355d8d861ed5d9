import { BOOKING_CODE_LENGTH, GUEST_COUNT_RANGE, STAY_STATUSES } from '@stayfob/contracts';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { createHotelForeignKey, createIdColumn, createInstantColumn, isInRange } from './columns';
import { createHotelIdColumn } from './Hotel';
import { rooms } from './Room';
import { roomTypes } from './RoomType';
import { users } from './User';

export const stayStatus = pgEnum('stay_status', STAY_STATUSES);

export const stays = pgTable(
  'stays',
  {
    id: createIdColumn(),
    hotel_id: createHotelIdColumn(),
    guest_email: text().notNull(),
    guest_user_id: uuid().references(() => users.id),
    surname: text().notNull(),
    /** `normalizeSurname(surname)`. */
    surname_key: text().notNull(),
    booking_code: varchar({ length: BOOKING_CODE_LENGTH }).notNull().unique(),
    room_type_id: uuid().notNull(),
    room_id: uuid(),
    starts_on: date().notNull(),
    ends_on: date().notNull(),
    guests: integer().notNull().default(1),
    status: stayStatus().notNull().default('booked'),
    checked_in_at: createInstantColumn(),
    checked_out_at: createInstantColumn(),
    /** Triggers increase it on each write to the stay or its grants; see migration 0001. */
    version: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('stays_checked_in_room')
      .on(table.room_id)
      .where(sql`status = 'checked_in'`),
    uniqueIndex('stays_checked_in_user')
      .on(table.guest_user_id)
      .where(sql`status = 'checked_in'`),
    index('stays_checked_in_ends_on')
      .on(table.ends_on, table.hotel_id)
      .where(sql`status = 'checked_in'`),
    // The trailing columns let a search run as an index-only scan.
    index('stays_search').on(
      table.hotel_id,
      table.starts_on,
      table.id,
      table.guest_email,
      table.surname_key,
      table.booking_code,
      table.room_id,
      table.status,
    ),
    index().on(table.hotel_id, table.status, table.starts_on, table.id),
    index().on(table.hotel_id, table.ends_on),
    index().on(table.room_id, table.ends_on),
    createHotelForeignKey('stays_room_type', [table.room_type_id, table.hotel_id], roomTypes),
    createHotelForeignKey('stays_room', [table.room_id, table.hotel_id], rooms),
    check('stays_date_order', sql`ends_on > starts_on`),
    check('stays_guests', isInRange(table.guests, GUEST_COUNT_RANGE)),
    check(
      'stays_checked_in_fields',
      sql`status in ('booked', 'cancelled') or num_nulls(guest_user_id, room_id, checked_in_at) = 0`,
    ),
    check('stays_checked_out_at', sql`(status = 'checked_out') = (checked_out_at is not null)`),
  ],
);

export type StayRow = typeof stays.$inferSelect;

/** A literal, not a parameter, so that a prepared statement's generic plan can use the partial indexes. */
export const isCheckedIn = sql`${stays.status} = 'checked_in'`;

export const isUnfinished = sql`${stays.status} in ('booked', 'checked_in')`;
