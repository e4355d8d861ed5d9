import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@stayfob/contracts';
import { openTab } from '../browser/commonSteps';
import { expect, signIn, test } from '../browser/fixtures';
import { holdUnlock } from '../browser/guestSteps';

test.use({ deviceScaleFactor: 2 });

const ANIMATION_DURATION_MS = 500;

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

test('captures the guest screens', async ({ page, system, guest }) => {
  await system.setTime('2027-06-11T19:20:00Z');
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  await holdUnlock(page);
  await expect(page.getByText('Door opened').first()).toBeVisible();
  await saveScreenshot(page, 'room');

  await openTab(page, 'Access');
  await page.getByRole('button', { name: /Floor 5/ }).click();
  await expect(page.getByText('Floor 5 is ready').first()).toBeVisible();
  await saveScreenshot(page, 'access');
});

test('captures the staff screens', async ({ page, system, hotel, guest }) => {
  const neighbour = await hotel.createCheckedInGuest({
    guest_email: 'b.guest@example.test',
    surname: 'Sample',
  });
  const visits = [
    () => guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 3 }),
    () => guest.sendCommand(hotel.room305.lock, 'unlock'),
    () => neighbour.sendCommand(hotel.lift.device, 'enable_floor', { floor: 7 }),
    () => neighbour.sendCommand(hotel.room412.lock, 'unlock'),
    () => guest.sendCommand(hotel.gym.device, 'unlock'),
    () => neighbour.sendCommand(hotel.pool.device, 'unlock'),
    () => guest.sendCommand(hotel.room305.lock, 'unlock'),
  ];
  for (const sendCommand of visits) {
    await system.advanceTime(53 * MINUTE_MS);
    const { status, body } = await sendCommand();
    if (status === 202) await hotel.staff.waitForCommandStatus(body, 'acked');
  }

  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, system, hotel.staff.user.email);
  await expect(page.getByRole('button', { name: /Arrivals/ })).toContainText('2');
  await saveScreenshot(page, 'dashboard');
  await page.getByRole('button', { name: /Access log/ }).click();
  await expect(page.getByText('Main lift, floor 7')).toBeVisible();
  await saveScreenshot(page, 'access-log');
});
