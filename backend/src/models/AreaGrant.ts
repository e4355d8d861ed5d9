import { boolean, index, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { areas } from './Area';
import { createIdColumn } from './columns';
import { stays } from './Stay';

export const areaGrants = pgTable(
  'area_grants',
  {
    id: createIdColumn(),
    stay_id: uuid()
      .notNull()
      .references(() => stays.id),
    area_id: uuid()
      .notNull()
      .references(() => areas.id),
    floors: integer().array(),
    revoked: boolean().notNull().default(false),
  },
  (table) => [unique().on(table.stay_id, table.area_id), index().on(table.area_id, table.revoked)],
);
