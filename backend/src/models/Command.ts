import { COMMAND_ACTIONS, COMMAND_STATUSES, type CommandParams } from '@stayfob/contracts';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createHotelForeignKey, createIdColumn, createInstantColumn } from './columns';
import { devices } from './Device';
import { stays } from './Stay';
import { users } from './User';

export const commandStatus = pgEnum('command_status', COMMAND_STATUSES);

export const commands = pgTable(
  'commands',
  {
    id: createIdColumn(),
    hotel_id: uuid().notNull(),
    device_id: uuid().notNull(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    stay_id: uuid().references(() => stays.id),
    action: text({ enum: COMMAND_ACTIONS }).notNull(),
    params: jsonb().$type<CommandParams>().notNull(),
    status: commandStatus().notNull().default('pending'),
    error: text(),
    created_at: createInstantColumn().notNull(),
    expires_at: createInstantColumn().notNull(),
    finished_at: createInstantColumn(),
    late_reply_at: createInstantColumn(),
    late_reply_ok: boolean(),
  },
  (table) => [
    index().on(table.created_at),
    index('commands_pending')
      .on(table.expires_at)
      .where(sql`status = 'pending'`),
    index('commands_failed')
      .on(table.hotel_id, table.created_at, table.id)
      .where(sql`status in ('failed', 'timeout')`),
    createHotelForeignKey('commands_device', [table.device_id, table.hotel_id], devices),
    check('commands_finished_at', sql`(status = 'pending') = (finished_at is null)`),
  ],
);
