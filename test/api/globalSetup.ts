import { runMain } from '../../backend/src/utils/runMain';
import { createEmptyDatabase } from '../support/testDatabase';

/** Builds the backend. An unusable DATABASE_URL ends the run with one line, not one error per test. */
export function setup() {
  return new Promise<void>((resolve) =>
    runMain(async () => {
      await (await createEmptyDatabase()).drop();
      await import('../../backend/build');
      resolve();
    }),
  );
}
