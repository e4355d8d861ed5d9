import { sendQueuedEmails } from '../../backend/src/services/outboxService';
import type { TestDatabase } from './testDatabase';
import type { TestSystem } from './testSystem';
import { waitUntil } from './waitUntil';

/** Returns a function that lists the tables that were written since its previous call. */
export async function trackWrites({ tableNames, queryRows }: TestDatabase, system: TestSystem) {
  // xmin is the id of the transaction that last wrote a row.
  const columns = tableNames.map(
    (name) => `(select sum(xmin::text::bigint) from ${name}) as ${name}`,
  );

  // The outbox is emptied first, because its job would otherwise write at an unknown time.
  const readVersions = () =>
    waitUntil(async () => {
      const [row] = await queryRows(`select ${columns.join()}`);
      if (row.queued_emails === null) return row;
      await sendQueuedEmails(system.context);
    });

  let versions = await readVersions();
  return async () => {
    const previousVersions = versions;
    versions = await readVersions();
    return tableNames.filter((name) => versions[name] !== previousVersions[name]);
  };
}

/** A refusal writes only a denial's log row, or the count of a failed attempt. */
export function getRefusalTables(reason: string) {
  if (['no_stay', 'expired', 'not_granted', 'outside_hours'].includes(reason))
    return ['access_events'];
  return ['invalid_code', 'booking_not_found'].includes(reason) ? ['attempts'] : [];
}
