import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { users } from './User';

export const unlockLimits = pgTable('unlock_limits', {
  user_id: uuid()
    .primaryKey()
    .references(() => users.id),
  last_unlock_at: createInstantColumn().notNull(),
});
