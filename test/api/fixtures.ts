import { test as baseTest } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { createTestHotel, type TestHotel } from '../support/testHotel';
import { startTestSystem, type TestSystem } from '../support/testSystem';

interface Fixtures {
  /** One per file, emptied before each test. */
  database: TestDatabase;
  system: TestSystem;
  hotel: TestHotel;
  /** Checked in to room 305. */
  guest: Awaited<ReturnType<TestHotel['createCheckedInGuest']>>;
}

export const test = baseTest.extend<Fixtures>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  system: async ({ database }, provide) => {
    await database.deleteRows();
    const system = await startTestSystem(database.url);
    await provide(system);
    await system.close();
  },
  hotel: async ({ system }, provide) => provide(await createTestHotel(system)),
  guest: async ({ hotel }, provide) => provide(await hotel.createCheckedInGuest()),
});
