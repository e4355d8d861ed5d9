import { LOCALES } from '@stayfob/contracts';
import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';

/** Of an address's rows, only the one with the highest `id` is valid. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    code_hash: text().notNull(),
    locale: text({ enum: LOCALES }).notNull(),
    expires_at: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.email)],
);
