import type { Instant, LocalTime, ValueRange } from '@stayfob/contracts';
import { sql, type SQL } from 'drizzle-orm';
import { customType, foreignKey, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { v7 as createTimeOrderedId } from 'uuid';

export const createIdColumn = () =>
  uuid()
    .primaryKey()
    .$defaultFn(() => createTimeOrderedId());

/** Has no default: every instant comes from the injected clock. */
export const createInstantColumn = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const createTimeColumn = customType<{ data: LocalTime; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (value) => value.slice(0, 'HH:MM'.length),
});

/** A foreign key that also requires both rows to have the same `hotel_id`. */
export function createHotelForeignKey(
  name: string,
  columns: [id: AnyPgColumn, hotelId: AnyPgColumn],
  target: { id: AnyPgColumn; hotel_id: AnyPgColumn },
) {
  return foreignKey({ name, columns, foreignColumns: [target.id, target.hotel_id] });
}

export function isInRange(column: AnyPgColumn, range: ValueRange): SQL {
  return sql`${column} between ${sql.raw(`${range.min} and ${range.max}`)}`;
}
