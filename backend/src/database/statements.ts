import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';
import type { Executor } from './Database';
import { throwQueryError } from './errors';

/** Returns a getter that creates a value, such as a prepared query, once per executor. */
export function memoizeByExecutor<Value>(createValue: (executor: Executor) => Value) {
  const valueByExecutor = new WeakMap<Executor, Value>();
  return (executor: Executor): Value => {
    let value = valueByExecutor.get(executor);
    if (!value) valueByExecutor.set(executor, (value = createValue(executor)));
    return value;
  };
}

/** Defines a prepared statement with `$name` parameters, for SQL that Drizzle cannot express. */
export function defineStatement<Params, Row extends QueryResultRow>(name: string, source: string) {
  const parameterNames = [...new Set(source.match(/(?<=\$)\w+/g))];
  const text = source.replace(/(?<=\$)\w+/g, (match) => String(parameterNames.indexOf(match) + 1));
  return async (executor: Executor, params: Params): Promise<Row[]> => {
    const values: unknown[] = parameterNames.map((key) => params[key as keyof Params]);
    const result = await executor.$client.query<Row>({ name, text, values }).catch(throwQueryError);
    return result.rows;
  };
}

/** Returns the row of a statement that always returns exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected row_count=1, got row_count=0');
  return row;
}

/** Applies a partial update. Does nothing if `values` is empty, which Drizzle would reject. */
export async function updateRow<Table extends PgTable & { id: AnyPgColumn }>(
  executor: Executor,
  table: Table,
  id: string,
  values: PgUpdateSetSource<Table>,
): Promise<void> {
  if (Object.values(values).every((value) => value === undefined)) return;
  await executor.update(table).set(values).where(eq(table.id, id));
}

/** An optional filter: matches every row if `value` is undefined. */
export function matchOptional(column: AnyPgColumn, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Unlike IN, evaluates `subquery` exactly once, which its LIMIT and SKIP LOCKED require. */
export function matchSubquery(column: AnyPgColumn, subquery: SQLWrapper): SQL {
  return sql`${column} = any (array ${subquery})`;
}
