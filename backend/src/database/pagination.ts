import { dateSchema, idSchema, instantSchema, type Page, type PageQuery } from '@stayfob/contracts';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { createValidationError } from '../utils/ApiError';

const cursorSchema = z.tuple([
  z.union([dateSchema, instantSchema.transform((instant) => instant.toISOString())]),
  idSchema,
]);

function decodeCursor(cursor: string): [sortValue: string, id: string] {
  const result = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (result.success) return result.data;
  throw createValidationError({ path: 'cursor', message: 'must be the next_cursor of a page' });
}

/** Keyset pagination over (`sortKey`, `id`): a page costs the same at any depth. */
export function createPagination<SortKey extends string>(
  table: Record<NoInfer<SortKey> | 'id', AnyPgColumn>,
  sortKey: SortKey,
  direction: 'ascending' | 'descending',
  { limit, cursor }: PageQuery,
) {
  const sortColumns = [table[sortKey], table.id];
  const comparison = sql.raw(direction === 'ascending' ? '>' : '<');
  const condition: SQL | undefined = cursor
    ? sql`${sortColumns} ${comparison} ${decodeCursor(cursor)}`
    : undefined;
  return {
    condition,
    order: sortColumns.map(direction === 'ascending' ? asc : desc),
    /** The extra row shows whether a next page exists. */
    rowLimit: limit + 1,
    createPage<Row extends Record<SortKey | 'id', string>>(rows: Row[]): Page<Row> {
      const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit),
        next_cursor: lastRow
          ? Buffer.from(`${lastRow[sortKey]} ${lastRow.id}`).toString('base64url')
          : null,
      };
    },
  };
}
