import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { openDatabase } from '../../backend/src/database/openDatabase';
import { createLogger } from '../../backend/src/utils/logger';
import { dropDatabase, ensureDatabase } from '../../dev/databaseServer';

/** Creates a database without tables on the DATABASE_URL server. */
export async function createEmptyDatabase() {
  const name = `stayfob_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Creates a migrated database, with a connection for tests that inspect or lock rows. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await (await openDatabase(database.url, createLogger('silent'))).close();
  const client = new pg.Client(database.url);
  await client.connect();
  const queryRows = async (text: string, values?: unknown[]) =>
    (await client.query(text, values)).rows;
  const tables = await queryRows(`select tablename from pg_tables where schemaname = 'public'`);
  const tableNames: string[] = tables.map((table) => table.tablename);

  return {
    ...database,
    tableNames,
    queryRows,
    /** One statement, so that foreign keys are checked after all rows are gone. Faster than TRUNCATE. */
    deleteRows: () =>
      queryRows(
        `with ${tableNames.map((name) => `deleted_${name} as (delete from ${name})`).join()} select`,
      ),
    async drop() {
      await client.end();
      await database.drop();
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
