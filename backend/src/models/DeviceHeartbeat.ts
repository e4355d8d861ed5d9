import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { devices } from './Device';

/** Separate from `devices`, so that the row locks of a bulk heartbeat never delay a command reply. */
export const deviceHeartbeats = pgTable('device_heartbeats', {
  device_id: uuid()
    .primaryKey()
    .references(() => devices.id),
  last_seen: createInstantColumn(),
  /** The last published value. Reads and commands derive the current value from `last_seen`. */
  online: boolean().notNull().default(false),
});
