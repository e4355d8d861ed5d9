import { index, pgTable, text } from 'drizzle-orm/pg-core';
import type { AttemptScope } from '../policies/attemptLimits';
import { createIdColumn, createInstantColumn } from './columns';

export const attempts = pgTable(
  'attempts',
  {
    id: createIdColumn(),
    scope: text().$type<AttemptScope>().notNull(),
    email: text().notNull(),
    at: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.email, table.scope, table.at)],
);
