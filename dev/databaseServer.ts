import pg from 'pg';
import { parseDatabaseConfig } from '../backend/src/config/environment';
import { throwQueryError } from '../backend/src/database/errors';
import { describeError } from '../backend/src/utils/logger';
import { readToolEnvironment } from './toolEnvironment';

const getServerUrl = () => parseDatabaseConfig(readToolEnvironment()).DATABASE_URL;

async function queryServer(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getServerUrl(), connectionTimeoutMillis: 5000 });
  try {
    await client.connect().catch(throwQueryError);
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      `set DATABASE_URL, in the environment or in .env, to an existing database on a running PostgreSQL 15+ server whose role has CREATEDB (${describeError(error)})`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database `name` on the DATABASE_URL server unless it exists. Returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await queryServer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  // Not the URL class, which rejects the empty host of a Unix-socket address with a user name.
  return getServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
