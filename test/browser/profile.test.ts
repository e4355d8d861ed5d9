import type { Page } from '@playwright/test';
import { findUserByEmail } from '../../backend/src/services/userService';
import { requireSuccess } from '../support/apiClient';
import { getButton, getSheet, goBack, openTab } from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

function pressSheetButton(page: Page, name: string) {
  return getButton(getSheet(page), name).click();
}

test.describe('a guest', () => {
  test.beforeEach(async ({ page, system, guest }) => {
    await signIn(page, system, guest.user.email);
    await openTab(page, 'Profile');
  });

  test('edits the name', async ({ page, guest }) => {
    await expect(page.getByRole('heading', { name: 'Your access history' })).toBeInViewport();
    await pressButton(page, guest.user.email);
    await expectNoAxeViolationsInBothThemes(page);
    await pressButton(page, 'Add your name');
    await pressSheetButton(page, 'Save');
    await expect(page.getByText('This field is required')).toBeVisible();
    await expectNoAxeViolationsInBothThemes(page);

    await page.getByRole('textbox', { name: 'Name' }).fill(' Ayşe Yıldız ');
    await pressSheetButton(page, 'Save');
    await goBack(page);
    await expect(
      page.getByRole('button', { name: `Ayşe Yıldız ${guest.user.email}` }),
    ).toBeVisible();
    expect((await guest.get('/me')).body.display_name).toBe('Ayşe Yıldız');
  });

  test('chooses each language, which the account keeps', async ({ page, guest }) => {
    await pressButton(page, 'English');
    await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
    await expectNoAxeViolationsInBothThemes(page);
    for (const [locale, name, expectedHeading] of [
      ['de', 'Deutsch', 'Ihr Zugangsverlauf'],
      ['fr', 'Français', 'Votre historique d’accès'],
      ['es', 'Español', 'Su historial de accesos'],
      ['tr', 'Türkçe', 'Erişim geçmişiniz'],
      ['en', 'English', 'Your access history'],
    ] as const) {
      await page.getByRole('radio', { name }).click();
      await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
      expect((await guest.get('/me')).body.locale).toBe(locale);
      await pressButton(page, name);
    }
  });

  test('reads the privacy notice and signs out, which clears the storage', async ({
    page,
    guest,
  }) => {
    await expectNoAxeViolationsInBothThemes(page);
    await pressButton(page, 'Privacy');
    await expect(page.getByText('Removed when you sign out.')).toBeVisible();
    await goBack(page);
    const readStorage = () => page.evaluate<string>('JSON.stringify(localStorage)');
    expect(await readStorage()).toContain(guest.user.email);

    await pressButton(page, 'Sign out');
    await pressSheetButton(page, 'Sign out');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await expect
      .poll(readStorage)
      .not.toMatch(new RegExp(`token|${guest.user.email}|${guest.stay.id}`));
    expect((await guest.get('/me')).status).toBe(200);
  });

  test('signs out offline, with a text that applies to this phone only', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await pressButton(page, 'Sign out');
    await expect(getSheet(page)).toContainText('This phone opens no doors until you sign in again');
    await pressSheetButton(page, 'Sign out');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);

    await context.setOffline(false);
    await page.reload();
    await expect(page.getByText('Use the address on your booking.')).toBeVisible();
  });

  test('signs out other phones and stays signed in', async ({ page, browser, system, guest }) => {
    const otherPage = await browser.newPage();
    await signIn(otherPage, system, guest.user.email);
    await pressButton(page, guest.user.email);
    await pressButton(page, 'Sign out other phones');
    await expectNoAxeViolationsInBothThemes(page);
    await pressSheetButton(page, 'Sign out other phones');
    await expect(page.getByText('Your other phones are signed out')).toBeVisible();
    await expect(otherPage.getByText('You were signed out on this phone.')).toBeVisible();
    await otherPage.close();

    await page.reload();
    await expect(page.getByRole('button', { name: 'Unlock door' })).toBeEnabled();
  });

  test('deletes the account only after check-out', async ({ page, system, guest }) => {
    await pressButton(page, guest.user.email);
    await pressButton(page, 'Delete account');
    await expect(page.getByRole('dialog', { name: 'Check out first' })).toContainText('room 305');
    await pressSheetButton(page, 'Go to My Stay');
    await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
    await requireSuccess(guest.post(`/stays/${guest.stay.id}/checkout`));
    await expect(page.getByRole('heading', { name: 'No active stay' })).toBeVisible();

    await openTab(page, 'Profile');
    await pressButton(page, guest.user.email);
    await pressButton(page, 'Delete account');
    await expect(page.getByRole('dialog')).toContainText('The hotel keeps your bookings');
    await expectNoAxeViolationsInBothThemes(page);
    await pressSheetButton(page, 'Delete account');
    await expect(page.getByText('Your account is deleted')).toBeVisible();
    await expect(page.getByText('Use the address on your booking.')).toBeVisible();
    expect(await findUserByEmail(system.context.database.pool, guest.user.email)).toBeUndefined();
  });
});

test('staff have the account settings without deletion', async ({ page, system, hotel }) => {
  await signIn(page, system, hotel.staff.user.email);
  await pressButton(page, /^Settings/);
  await pressButton(page, 'Privacy');
  await expect(page.getByRole('heading', { name: 'Who sees it' })).toBeVisible();
  await goBack(page);
  await pressButton(page, hotel.staff.user.email);
  await expect(page.getByRole('button', { name: 'Sign out other phones' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeHidden();
});
