import { COMMAND_TIMEOUT_MS, HEARTBEAT_TIMEOUT_MS } from '@stayfob/contracts';
import { openTab } from './commonSteps';
import { expect, expectNoAxeViolations, signIn, test } from './fixtures';
import { COMMAND_URL, getUnlockButton, holdUnlock, recordCommandRequests } from './guestSteps';

test.beforeEach(async ({ page, system, guest }) => {
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
});

test('shows pending, then "Door opened" (acceptance check 4)', async ({ page, hotel, guest }) => {
  await expect(page.getByText('Hold for 1 second')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.route(COMMAND_URL, async (route) => {
    await expect(page.getByText('Unlocking…')).toBeVisible();
    await route.continue();
  });
  await holdUnlock(page);
  await expect(page.getByText('Door opened')).toBeVisible();
  expect(hotel.gateway.executedCommands).toMatchObject([{ gateway_address: 'R305-LOCK' }]);
  const command = await guest.get(`/commands/${hotel.gateway.executedCommands[0]!.command_id}`);
  expect(command.body.status).toBe('acked');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('offers a retry and a call after a timeout (acceptance check 5)', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await hotel.gateway.setMode('R305-LOCK', 'silent');
  await holdUnlock(page);
  await expect.poll(() => hotel.gateway.receivedCommands).toHaveLength(1);
  await system.advanceTime(COMMAND_TIMEOUT_MS);
  await expect(page.getByText('Door did not respond, try again')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Still locked out? Call the hotel' }),
  ).toBeVisible();
  const command = await guest.get(`/commands/${hotel.gateway.receivedCommands[0]!.command_id}`);
  expect(command.body.status).toBe('timeout');
  await expectNoAxeViolations(page);

  // The app's clock estimate is now 8 s behind, so this also covers its correction.
  await hotel.gateway.setMode('R305-LOCK', 'ack');
  await holdUnlock(page);
  await expect(page.getByText('Door opened')).toBeVisible();
  expect(hotel.gateway.executedCommands).toHaveLength(1);
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('sends nothing on an early release, and unlocks by keyboard after a confirmation', async ({
    page,
  }) => {
    const requests = recordCommandRequests(page);
    await getUnlockButton(page).click({ delay: 100 });
    await page.waitForTimeout(1500);
    await expect(page.getByRole('dialog')).toBeHidden();

    await getUnlockButton(page).press('Enter');
    await expect(page.getByRole('heading', { name: 'Unlock room 305?' })).toBeVisible();
    expect(requests).toEqual([]);
    await page.getByRole('button', { name: 'Unlock', exact: true }).press('Enter');
    await expect(page.getByText('Door opened')).toBeVisible();
  });
});

test('counts down after an unlock from another phone, then names a jammed lock', async ({
  page,
  hotel,
  guest,
}) => {
  await page.route(
    COMMAND_URL,
    async (route) => {
      await guest.sendCommand(hotel.room305.lock, 'unlock');
      await route.continue();
    },
    { times: 1 },
  );
  await holdUnlock(page);
  await expect(page.getByText(/Try again in [123]\ss/)).toBeVisible();

  await hotel.gateway.setMode('R305-LOCK', 'fail');
  await holdUnlock(page);
  await expect(page.getByText('The lock is jammed')).toBeVisible();
});

test('disables Unlock with a badge after 180 s without a heartbeat (acceptance check 11)', async ({
  page,
  system,
  hotel,
}) => {
  await expect(getUnlockButton(page)).toBeEnabled();
  await hotel.gateway.setMode('R305-LOCK', 'offline');
  await system.advanceTime(HEARTBEAT_TIMEOUT_MS);
  await expect(page.getByRole('status').getByText('Offline', { exact: true })).toBeVisible();
  await expect(getUnlockButton(page)).toBeDisabled();
  await expectNoAxeViolations(page);

  await hotel.gateway.setMode('R305-LOCK', 'ack');
  await expect(getUnlockButton(page)).toBeEnabled();
});

test('follows a room move to the new door', async ({ page, hotel, guest }) => {
  await hotel.staff.patch(`/stays/${guest.stay.id}`, { room_id: hotel.room412.id });
  await expect(page.getByRole('heading', { name: 'Room 412' })).toBeVisible();
  await holdUnlock(page);
  await expect(page.getByText('Door opened')).toBeVisible();
  expect(hotel.gateway.executedCommands).toMatchObject([{ gateway_address: 'R412-LOCK' }]);
});
