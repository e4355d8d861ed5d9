import { pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns';
import { createHotelIdColumn } from './Hotel';

export const gatewayKeys = pgTable('gateway_keys', {
  id: createIdColumn(),
  hotel_id: createHotelIdColumn(),
  name: text().notNull(),
  key_hash: text().notNull().unique(),
  created_at: createInstantColumn().notNull(),
  revoked_at: createInstantColumn(),
});
