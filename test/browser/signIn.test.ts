import type { Page } from '@playwright/test';
import { OFFLINE_BANNER } from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, openApp, signIn, test } from './fixtures';

const EMAIL = 'new.guest@example.test';

const getSelectedTab = (page: Page) => page.getByRole('tab', { selected: true });

test('refuses an invalid address and a wrong code, then leads a guest to My Stay', async ({
  page,
  system,
}) => {
  await openApp(page, system);
  const emailInput = page.getByRole('textbox', { name: 'E-mail' });
  await emailInput.fill('new.guest@');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('e-mail address');
  await expectNoAxeViolationsInBothThemes(page);

  await emailInput.fill(` ${EMAIL.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeInput).toBeFocused();
  const code = system.mailer.findSignInCode(EMAIL)!;
  await page.keyboard.type(code === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await expect(codeInput).toHaveValue('');
  await expectNoAxeViolationsInBothThemes(page);

  await page.keyboard.type(code);
  await expect(getSelectedTab(page)).toHaveText('My Stay');
});

test('leads staff to the Dashboard, also after a restart', async ({ page, system, hotel }) => {
  await signIn(page, system, hotel.staff.user.email);
  await expect(getSelectedTab(page)).toHaveText('Dashboard');
  await page.reload();
  await expect(getSelectedTab(page)).toHaveText('Dashboard');
});

test('shows the offline banner and keeps the address while the server is unreachable', async ({
  page,
  system,
}) => {
  await openApp(page, system);
  const emailInput = page.getByRole('textbox', { name: 'E-mail' });
  const banner = page.getByRole('status');
  await emailInput.fill(EMAIL);
  await page.route(`${system.url}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(banner).toHaveText(OFFLINE_BANNER);
  await expect(emailInput).toHaveValue(EMAIL);
  await expectNoAxeViolationsInBothThemes(page);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await expect(banner).toBeHidden();
});

test('signs in when reading the token store throws at launch (case B5)', async ({
  page,
  system,
}) => {
  await page.addInitScript(
    `Storage.prototype.getItem = () => { throw new Error('storage unavailable'); };`,
  );
  await signIn(page, system, EMAIL);
  await expect(getSelectedTab(page)).toHaveText('My Stay');
});

test('opens the privacy notice before sign-in', async ({ page, system }) => {
  await openApp(page, system);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByText('Deleted after 180 days.')).toBeVisible();
  await expect(page.getByText(/works for 10 minutes\..* for 24 hours\./)).toBeVisible();
  await expect(page.getByText('up to 90 days, or 14 for staff')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(EMAIL);
});

for (const { locale, expectedButton, expectedTab } of [
  { locale: 'de-AT', expectedButton: 'Code senden', expectedTab: 'Aufenthalt' },
  { locale: 'ja-JP', expectedButton: 'Send code', expectedTab: 'My Stay' },
]) {
  test.describe(`with the device language ${locale}`, () => {
    test.use({ locale });
    test(`shows "${expectedButton}", and "${expectedTab}" to a new account`, async ({
      page,
      system,
    }) => {
      await openApp(page, system);
      await expect(page.getByRole('button', { name: expectedButton })).toBeVisible();
      await signIn(page, system, EMAIL);
      await expect(getSelectedTab(page)).toHaveText(expectedTab);
    });
  });
}
