import { AREA_KINDS, type OpeningHours } from '@stayfob/contracts';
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
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns';
import { createHotelIdColumn } from './Hotel';

export const areaKind = pgEnum('area_kind', AREA_KINDS);

export const areas = pgTable(
  'areas',
  {
    id: createIdColumn(),
    hotel_id: createHotelIdColumn(),
    name: text().notNull(),
    kind: areaKind().notNull(),
    hours: jsonb().$type<OpeningHours>().notNull(),
    floors: integer().array().notNull(),
    /** Its deferred foreign key is in migration 0001, because Drizzle cannot declare one. */
    device_id: uuid().notNull(),
    deleted_at: createInstantColumn(),
  },
  (table) => [
    unique().on(table.id, table.hotel_id),
    index().on(table.hotel_id),
    check('areas_lift_floors', sql`kind = 'lift' or floors = '{}'`),
  ],
);
