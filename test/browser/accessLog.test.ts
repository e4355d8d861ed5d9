import { COMMAND_TIMEOUT_MS, DEFAULT_PAGE_SIZE } from '@stayfob/contracts';
import { openTab } from './commonSteps';
import { expect, expectNoAxeViolations, signIn, test } from './fixtures';

test("lists the guest's own history by hotel day, live and paged", async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await guest.sendCommand(hotel.room305.lock, 'unlock');
  await hotel.staff.sendCommand(hotel.room412.lock, 'unlock');
  await system.setTime('2027-06-12T00:30+02:00');
  for (let index = 0; index < DEFAULT_PAGE_SIZE; index++) {
    await guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 10 + index });
  }
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await guest.sendCommand(hotel.pool.device, 'unlock');
  await expect(page.getByText('Closed at that time')).toBeVisible();
  await hotel.gateway.setMode('R305-LOCK', 'late');
  await guest.sendCommand(hotel.room305.lock, 'unlock');
  await expect.poll(() => hotel.gateway.receivedCommands).toHaveLength(3);
  await system.advanceTime(COMMAND_TIMEOUT_MS + 3000);
  await expect(
    page.getByText(/the door replied \d+ seconds late that it had opened/),
  ).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('heading', { name: 'Today' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(page.getByText('Opened', { exact: true })).toHaveCount(1);
  await expect(page.getByText('Room 412')).toHaveCount(0);
});

test.describe('on a phone in America/New_York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("shows hotel time inside the phone's daylight-saving gap (case A8)", async ({
    page,
    system,
    hotel,
  }) => {
    await system.setTime('2027-03-14T01:30Z');
    const guest = await hotel.createCheckedInGuest({
      starts_on: '2027-03-13',
      ends_on: '2027-03-15',
    });
    await guest.sendCommand(hotel.gym.device, 'unlock');
    await signIn(page, system, guest.user.email);
    await openTab(page, 'Profile');
    await expect(page.getByText(/^GymClosed at that time02:30$/).last()).toBeVisible();
  });
});

test('filters the staff log by room, area, guest and result', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  const neighbour = await hotel.createCheckedInGuest({
    guest_email: 'b.guest@example.test',
    surname: 'Yıldız',
  });
  await guest.sendCommand(hotel.room305.lock, 'unlock');
  await guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 7 });
  await neighbour.sendCommand(hotel.gym.device, 'unlock');
  await signIn(page, system, hotel.staff.user.email);
  await page.getByRole('button', { name: 'Access log' }).click();

  const rows = page.getByRole('button', { name: / · .*\d\d:\d\d$/ });
  const filters = page.getByRole('group', { name: 'Filters' });
  async function selectFilter(name: string, option: string) {
    await filters.getByRole('button', { name }).click();
    await page.getByRole('radio', { name: option }).click();
  }
  await expect(rows).toHaveCount(3);
  await neighbour.sendCommand(hotel.room305.lock, 'unlock');
  await expect(rows).toHaveCount(4);
  await expectNoAxeViolations(page);

  await selectFilter('Area', 'Main lift');
  await expect(rows).toHaveText([/Main lift, floor 7Test · Denied: no access/]);
  await selectFilter('Room', 'Room 305');
  await expect(rows).toHaveText([/Yıldız · Denied: no access/, /Test · Opened/]);
  await selectFilter('Guest', 'Yıldız');
  await expect(rows).toHaveText([/Room 305Yıldız · Denied: no access/]);
  await selectFilter('Result', 'Granted');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await rows.filter({ hasText: 'Gym' }).click();
  await expect(page.getByRole('dialog')).toContainText('b.guest@example.test');
  await page.getByRole('button', { name: "Show this person's activity" }).click();
  await expect(rows).toHaveText([/Room 305Yıldız/, /GymYıldız · Opened/]);
});
