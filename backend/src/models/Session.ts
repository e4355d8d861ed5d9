import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns';
import { users } from './User';

/** Ending a session deletes its row. */
export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    expires_at: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.user_id), index().on(table.expires_at)],
);
