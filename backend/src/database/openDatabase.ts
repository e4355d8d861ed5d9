import { createRequire } from 'node:module';
import path from 'node:path';
import { SECOND_MS } from '@stayfob/contracts';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { describeError, type Logger } from '../utils/logger';
import { Database } from './Database';
import { throwQueryError } from './errors';

// Resolved through package.json `imports`, because this file's depth differs in the built bundle.
const MIGRATIONS_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('#migrations/meta/_journal.json'),
  '../..',
);

async function applyMigrations(url: string, logger: Logger): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5 * SECOND_MS });
  client.on('error', (error) => logger.debug({ error }, 'migration connection failed'));
  try {
    await client.connect().catch(throwQueryError);
    // Concurrent migrate() calls collide. Closing the connection releases the lock.
    await client.query(`select pg_advisory_lock(hashtext('stayfob.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

/** Applies pending migrations, and returns the connection pools. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  await applyMigrations(url, logger).catch((error: unknown) => {
    throw new Error(`cannot open DATABASE_URL: ${describeError(error)}`);
  });
  return new Database(url, logger);
}
