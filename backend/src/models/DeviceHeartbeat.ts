import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createHotelForeignKey, createInstantColumn } from './columns';
import { devices } from './Device';

/**
 * One row per undeleted device. Separate from `devices`, so that the row locks of a bulk heartbeat
 * never delay a command reply.
 */
export const deviceHeartbeats = pgTable(
  'device_heartbeats',
  {
    device_id: uuid().primaryKey(),
    hotel_id: uuid().notNull(),
    last_seen: createInstantColumn(),
    /** The last published value. Reads and commands derive the current value from `last_seen`. */
    online: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.hotel_id),
    createHotelForeignKey('device_heartbeats_device', [table.device_id, table.hotel_id], devices),
  ],
);
