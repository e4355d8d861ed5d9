import { FLOOR_RANGE, ROOM_STATUSES } from '@stayfob/contracts';
import { sql } from 'drizzle-orm';
import {
  check,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createHotelForeignKey, createIdColumn, createInstantColumn, isInRange } from './columns';
import { createHotelIdColumn } from './Hotel';
import { roomTypes } from './RoomType';

export const roomStatus = pgEnum('room_status', ROOM_STATUSES);

export const rooms = pgTable(
  'rooms',
  {
    id: createIdColumn(),
    hotel_id: createHotelIdColumn(),
    number: text().notNull(),
    floor: integer().notNull(),
    room_type_id: uuid().notNull(),
    status: roomStatus().notNull().default('vacant_clean'),
    deleted_at: createInstantColumn(),
  },
  (table) => [
    unique().on(table.id, table.hotel_id),
    uniqueIndex('rooms_number')
      .on(table.hotel_id, sql`lower(number)`)
      .where(sql`deleted_at is null`),
    createHotelForeignKey('rooms_room_type', [table.room_type_id, table.hotel_id], roomTypes),
    check('rooms_floor', isInRange(table.floor, FLOOR_RANGE)),
  ],
);
