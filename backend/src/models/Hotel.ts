import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from './columns';

export const hotels = pgTable('hotels', {
  id: createIdColumn(),
  name: text().notNull(),
  timezone: text().notNull(),
  checkin_time: createTimeColumn(),
  checkout_time: createTimeColumn().notNull(),
  phone: text(),
  terms: text(),
});

export const createHotelIdColumn = () =>
  uuid()
    .notNull()
    .references(() => hotels.id);
