import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns';
import { createHotelIdColumn } from './Hotel';

export const roomTypes = pgTable(
  'room_types',
  {
    id: createIdColumn(),
    hotel_id: createHotelIdColumn(),
    name: text().notNull(),
    default_area_ids: uuid().array().notNull().default([]),
    deleted_at: createInstantColumn(),
  },
  (table) => [unique().on(table.id, table.hotel_id), index().on(table.hotel_id)],
);
