import { ACCESS_RESULTS, DENIAL_REASONS, TARGET_TYPES } from '@stayfob/contracts';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createHotelForeignKey, createIdColumn, createInstantColumn } from './columns';
import { commands } from './Command';
import { devices } from './Device';
import { stays } from './Stay';
import { userRole, users } from './User';

export const targetType = pgEnum('target_type', TARGET_TYPES);
export const accessResult = pgEnum('access_result', ACCESS_RESULTS);

export const accessEvents = pgTable(
  'access_events',
  {
    id: createIdColumn(),
    hotel_id: uuid().notNull(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    user_role: userRole().notNull(),
    stay_id: uuid().references(() => stays.id),
    device_id: uuid().notNull(),
    command_id: uuid()
      .unique()
      .references(() => commands.id, { onDelete: 'cascade' }),
    target_type: targetType().notNull(),
    target_id: uuid().notNull(),
    target_name: text().notNull(),
    floor: integer(),
    result: accessResult().notNull(),
    reason: text({ enum: DENIAL_REASONS }),
    at: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.hotel_id, table.at, table.id),
    index().on(table.target_id, table.at, table.id),
    index().on(table.user_id, table.at, table.id),
    index('access_events_denied')
      .on(table.hotel_id, table.at, table.id)
      .where(sql`result = 'denied'`),
    index('access_events_denied_at')
      .on(table.at)
      .where(sql`result = 'denied'`),
    createHotelForeignKey('access_events_device', [table.device_id, table.hotel_id], devices),
    check(
      'access_events_result',
      sql`(result = 'denied') = (reason is not null) and (result = 'denied') = (command_id is null)`,
    ),
  ],
);
