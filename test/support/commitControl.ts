import { onTestFinished } from 'vitest';
import type { TestDatabase } from './testDatabase';
import { waitUntil } from './waitUntil';

/** Runs a PL/pgSQL `statement` just before each commit that writes `tableName`, until the test ends. */
async function addCommitTrigger({ queryRows }: TestDatabase, tableName: string, statement: string) {
  const name = `before_${tableName}_commit`;
  await queryRows(`
    create function ${name}() returns trigger language plpgsql
      as $$ begin ${statement}; return null; end $$;
    create constraint trigger ${name} after insert or update or delete on ${tableName}
      initially deferred for each row execute function ${name}()`);
  onTestFinished(async () => {
    await queryRows(`select pg_advisory_unlock_all(); drop function ${name} cascade`);
  });
}

/** Returns a function that waits for INSERT statements on `tableName`, even with no rows. */
export async function watchInserts({ queryRows }: TestDatabase, tableName: string) {
  await queryRows(`
    create sequence insert_counter;
    create function count_insert() returns trigger language plpgsql
      as $$ begin perform nextval('insert_counter'); return null; end $$;
    create trigger count_insert after insert on ${tableName} execute function count_insert()`);
  onTestFinished(async () => {
    await queryRows('drop function count_insert cascade; drop sequence insert_counter');
  });
  const querySql = 'select from insert_counter where is_called and last_value >= $1';
  return (statementCount: number) =>
    waitUntil(async () => (await queryRows(querySql, [statementCount])).length);
}

export function failCommits(database: TestDatabase, tableName: string) {
  return addCommitTrigger(database, tableName, `raise 'injected failure' using detail = new::text`);
}

/** Blocks each writer of `tableName` before its commit, so that it keeps its row locks. */
export async function pauseCommits(database: TestDatabase, tableName: string) {
  const { queryRows } = database;
  await addCommitTrigger(database, tableName, 'perform pg_advisory_xact_lock_shared(1)');
  await queryRows('select pg_advisory_lock(1)');
  return {
    /** Counts the paused transactions, and those that wait for their locks. */
    waitForBlockedTransactions: (expectedCount: number) =>
      waitUntil(async () => {
        const rows = await queryRows(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        return rows.length >= expectedCount;
      }),
    resumeCommits: () => queryRows('select pg_advisory_unlock(1)'),
  };
}
