import { DEVICE_TYPES, type DeviceState } from '@stayfob/contracts';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { areas } from './Area';
import { createHotelForeignKey, createIdColumn, createInstantColumn } from './columns';
import { createHotelIdColumn } from './Hotel';
import { rooms } from './Room';

export const deviceType = pgEnum('device_type', DEVICE_TYPES);

export const devices = pgTable(
  'devices',
  {
    id: createIdColumn(),
    hotel_id: createHotelIdColumn(),
    room_id: uuid(),
    area_id: uuid().unique(),
    type: deviceType().notNull(),
    name: text().notNull(),
    gateway_address: text().notNull(),
    state: jsonb().$type<DeviceState>().notNull().default({}),
    state_version: integer().notNull().default(0),
    deleted_at: createInstantColumn(),
  },
  (table) => [
    unique().on(table.id, table.hotel_id),
    uniqueIndex('devices_gateway_address')
      .on(table.hotel_id, table.gateway_address)
      .where(sql`deleted_at is null`),
    index().on(table.room_id),
    createHotelForeignKey('devices_room', [table.room_id, table.hotel_id], rooms),
    createHotelForeignKey('devices_area', [table.area_id, table.hotel_id], areas),
    check('devices_one_location', sql`(room_id is null) <> (area_id is null)`),
    check('devices_area_type', sql`(type in ('area_door', 'lift')) = (area_id is not null)`),
  ],
);
