import { LOCALES, ROLES } from '@stayfob/contracts';
import { sql } from 'drizzle-orm';
import { check, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns';
import { hotels } from './Hotel';

export const userRole = pgEnum('user_role', ROLES);

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    /** Null after account deletion. */
    email: text().unique(),
    display_name: text().notNull().default(''),
    role: userRole().notNull().default('guest'),
    hotel_id: uuid().references(() => hotels.id),
    locale: text({ enum: LOCALES }).notNull(),
    created_at: createInstantColumn().notNull(),
    /** The time of the last dispatched unlock, for the unlock rate limit. */
    last_unlock_at: createInstantColumn(),
  },
  () => [
    check('users_staff_hotel', sql`(role = 'staff') = (hotel_id is not null)`),
    check('users_email_lower_case', sql`email = lower(email)`),
  ],
);
