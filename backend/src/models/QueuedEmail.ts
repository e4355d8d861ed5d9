import { LOCALES } from '@stayfob/contracts';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns';
import { stays } from './Stay';

export const emailTemplate = pgEnum('email_template', ['booking', 'automatic_checkout']);

/** The outbox. A message is rendered when it is sent, from the stay's current values. */
export const queuedEmails = pgTable(
  'queued_emails',
  {
    id: createIdColumn(),
    stay_id: uuid()
      .notNull()
      .references(() => stays.id),
    template: emailTemplate().notNull(),
    /** Applies if the recipient has no account. */
    default_locale: text({ enum: LOCALES }).notNull(),
    rejection_count: integer().notNull().default(0),
    next_attempt_at: createInstantColumn().notNull(),
    created_at: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.next_attempt_at), index().on(table.stay_id)],
);
