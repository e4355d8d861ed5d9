import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { resetSignInLimits } from '../../backend/src/services/signInService';
import { AdjustableClock } from '../../dev/AdjustableClock';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { createTestHotel, type TestHotel } from '../support/testHotel';
import { startTestSystem, type TestSystem } from '../support/testSystem';

export { expect };

export function startPreviewSystem(databaseUrl: string) {
  // The clock runs, because the app measures elapsed time against server_time.
  return startTestSystem(databaseUrl, {
    clock: new AdjustableClock(),
    environment: { CORS_ORIGINS: process.env.PREVIEW_URL },
  });
}

export async function openApp(page: Page, system: { url: string }) {
  await page.goto(`${process.env.PREVIEW_URL}/?api=${system.url}`);
}

/** Opens the app and signs in through its screens, in any language. */
export async function signIn(page: Page, system: TestSystem, email: string) {
  await resetSignInLimits(system.context, email);
  await openApp(page, system);
  const codeResponse = page.waitForResponse('**/auth/code');
  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  await codeResponse;
  await page.locator('[autocomplete="one-time-code"]').fill(system.mailer.findSignInCode(email)!);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) })),
  ).toEqual([]);
}

export async function expectNoAxeViolationsInBothThemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page);
  }
}

interface Fixtures {
  system: TestSystem;
  hotel: TestHotel;
  /** Checked in to room 305 through the API. The page is not signed in yet. */
  guest: Awaited<ReturnType<TestHotel['createCheckedInGuest']>>;
}

export const test = baseTest.extend<Fixtures, { database: TestDatabase }>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  system: async ({ database }, provide) => {
    await database.deleteRows();
    const system = await startPreviewSystem(database.url);
    await provide(system);
    await system.close();
  },
  hotel: async ({ system }, provide) => provide(await createTestHotel(system)),
  guest: async ({ hotel }, provide) => provide(await hotel.createCheckedInGuest()),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
