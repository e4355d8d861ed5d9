import type { Page } from '@playwright/test';
import { createDailyHours, SECOND_MS } from '@stayfob/contracts';
import type { TestSystem } from '../support/testSystem';
import { getGroup, openTab, setVisibility } from './commonSteps';
import { expect, expectNoAxeViolations, signIn, test } from './fixtures';
import { getUnlockButton } from './guestSteps';

async function openAccessTab(page: Page, system: TestSystem, guest: { user: { email: string } }) {
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Access');
  await expect(page.getByRole('button', { name: 'Open Gym' })).toBeEnabled();
}

/** Makes the app fetch the stay shortly before `instant`, which then passes in real time. */
async function setTimeBefore(page: Page, system: TestSystem, instant: string) {
  await expect(async () => {
    await system.setTime(new Date(Date.parse(instant) - 4 * SECOND_MS));
    const [response] = await Promise.all([
      page.waitForResponse('**/stay'),
      setVisibility(page, 'hidden'),
      setVisibility(page, 'visible'),
    ]);
    expect(Date.parse((await response.json()).server_time)).toBeLessThan(Date.parse(instant));
  }).toPass();
}

test('opens the gym, shows its week and enables a floor (acceptance check 8)', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await openAccessTab(page, system, guest);
  await expect(getGroup(page, 'Pool')).toContainText('Today 07:00–12:00, 14:00–21:00');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Open Gym' }).click();
  await expect(getGroup(page, 'Gym').getByRole('button', { name: 'Opened' })).toBeVisible();

  await expect(page.getByRole('button', { name: /^Floor/ })).toHaveText(['1', '3Your floor', '5']);
  await page.getByRole('button', { name: 'Floor 5' }).click();
  await expect(page.getByText('Floor 5 is ready. Press it in the lift.')).toBeVisible();
  const denial = await guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 7 });
  expect(denial.body.reason).toBe('not_granted');
  expect(hotel.gateway.executedCommands).toMatchObject([
    { gateway_address: 'GYM-DOOR' },
    { gateway_address: 'LIFT-1', params: { floor: 5 } },
  ]);

  await page.getByRole('button', { name: 'Gym, Open until 22:00' }).click();
  await expect(page.getByRole('dialog').getByText('06:00–22:00')).toHaveCount(7);
});

test('sends Open for a closed gym, which is denied and logged (acceptance check 7)', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await system.setTime('2027-06-11T23:00+02:00');
  await openAccessTab(page, system, guest);
  await expect(getGroup(page, 'Gym')).toContainText('Opens tomorrow 06:00');
  await page.getByRole('button', { name: 'Open Gym' }).click();
  await expect(getGroup(page, 'Gym').getByRole('alert')).toContainText('Closed right now');
  expect((await hotel.staff.get('/access-events')).body.items).toMatchObject([
    { target_name: 'Gym', result: 'denied', reason: 'outside_hours' },
  ]);
  expect(hotel.gateway.receivedCommands).toEqual([]);
  await expectNoAxeViolations(page);
});

test('follows changes of grants, floors and lift hours without a reload', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  const { staff, bar, pool, lift } = hotel;
  const grantsPath = `/stays/${guest.stay.id}/grants`;
  await openAccessTab(page, system, guest);
  await staff.put(`${grantsPath}/${bar.id}`, { floors: null });
  await expect(getGroup(page, 'Rooftop bar')).toContainText('Opens at 17:00');
  await staff.delete(`${grantsPath}/${pool.id}`);
  await expect(getGroup(page, 'Pool')).toBeHidden();

  const floors = Array.from({ length: 43 }, (_, index) => index - 2);
  await staff.put(`${grantsPath}/${lift.id}`, { floors });
  await page.getByRole('button', { name: 'Floor −2' }).click();
  await expect(page.getByText('Floor −2 is ready')).toBeInViewport();

  await staff.patch(`/areas/${lift.id}`, {
    hours: createDailyHours([{ open: '06:00', close: '10:00' }]),
  });
  await expect(page.getByRole('button', { name: /^Floor .*, Closed$/ })).toHaveCount(42);
  await page.getByRole('button', { name: 'Floor 3, Your floor' }).click();
  await expect(page.getByText('Floor 3 is ready')).toBeVisible();
});

test("scrolls a lift's result above the tab bar", async ({ page, system, guest }) => {
  await openAccessTab(page, system, guest);
  const floorBox = (await page.getByRole('button', { name: 'Floor 5' }).boundingBox())!;
  await page.setViewportSize({ width: 390, height: Math.round(floorBox.y) + 110 });
  await page.mouse.click(floorBox.x + floorBox.width / 2, floorBox.y + 10);
  await expect(async () => {
    const resultBox = (await page.getByText('Floor 5 is ready').boundingBox())!;
    expect(resultBox.y + resultBox.height).toBeLessThan(
      (await page.getByRole('tablist').boundingBox())!.y,
    );
  }).toPass({ timeout: 15_000 });
});

test('updates a row at closing time', async ({ page, system, guest }) => {
  await openAccessTab(page, system, guest);
  await setTimeBefore(page, system, '2027-06-11T22:00+02:00');
  await expect(getGroup(page, 'Gym')).toContainText('Opens tomorrow 06:00');
});

test('ends access while the screen is open', async ({ page, system, guest }) => {
  await openAccessTab(page, system, guest);
  await setTimeBefore(page, system, '2027-06-12T11:00+02:00');
  await expect(page.getByRole('alert')).toHaveText('Your access ended at 11:00');
  await expect(page.getByRole('button', { name: 'Open Gym' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Floor 3' })).toBeDisabled();

  await openTab(page, 'Room');
  await expect(page.getByRole('status')).toContainText('Your access ended at 11:00');
  await expect(getUnlockButton(page)).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
  await expectNoAxeViolations(page);
});
