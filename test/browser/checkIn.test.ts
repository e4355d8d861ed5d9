import { MINUTE_MS } from '@stayfob/contracts';
import { openTab } from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { confirmCheckIn, findBooking, getCheckInButton, holdUnlock } from './guestSteps';

test('takes a guest from first sign-in to check-out (acceptance checks 1, 2 and 9)', async ({
  page,
  system,
  hotel,
}) => {
  const stay = await hotel.createStay();
  const loadStay = async () => (await hotel.staff.get(`/stays/${stay.id}`)).body;
  const loadRoom = async () => (await hotel.staff.get(`/rooms/${hotel.room305.id}`)).body;

  await signIn(page, system, stay.guest_email);
  await expect(page.getByRole('heading', { name: 'No active stay' })).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await findBooking(page, stay.booking_code, 'Test');

  await expect(page.getByRole('heading', { name: hotel.name })).toBeVisible();
  await expect(page.getByText('Double, 1 night')).toBeVisible();
  await expect(page.getByText(/Fri,? 11 June, 15:00/)).toBeVisible();
  await expect(page.getByText(hotel.terms!)).toBeVisible();
  await page.getByRole('button', { name: 'Increase Guests' }).click();
  await getCheckInButton(page).click();
  await expect(page.getByText('Tick this box to continue')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await confirmCheckIn(page);

  await expect(page.getByRole('tab', { name: 'Room', selected: true })).toBeVisible();
  expect((await loadRoom()).status).toBe('occupied');
  expect(await loadStay()).toMatchObject({
    status: 'checked_in',
    guests: 2,
    grants: expect.arrayContaining([
      expect.objectContaining({ area_id: hotel.gym.id, revoked: false }),
      expect.objectContaining({ area_id: hotel.pool.id, revoked: false }),
    ]),
  });

  await holdUnlock(page);
  await expect(page.getByText('Door opened')).toBeVisible();
  await page.getByRole('switch', { name: 'Bedside' }).click();
  await expect(page.getByRole('switch', { name: 'Bedside' })).toBeChecked();

  await openTab(page, 'My Stay');
  await expect(page.getByText('Double, 2 guests')).toBeVisible();
  await expect(page.getByText(/Sat,? 12 June, 11:00/)).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('button', { name: 'Check out' }).click();
  await expect(page.getByText('door and lift access end at once on every phone')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('button', { name: 'Check out now' }).click();
  const sheet = page.getByRole('dialog', { name: 'Check out of room 305?' });
  await expect(sheet).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await sheet.getByRole('button', { name: 'Check out' }).click();

  await expect(page.getByText('You are checked out of room 305.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Booking code' })).toHaveValue('');
  expect((await loadRoom()).status).toBe('needs_cleaning');
  expect(await loadStay()).toMatchObject({
    status: 'checked_out',
    grants: [{ revoked: true }, { revoked: true }, { revoked: true }],
  });
  await system.advanceTime(MINUTE_MS);
  const otherPhone = await system.signIn(stay.guest_email);
  expect((await otherPhone.sendCommand(hotel.room305.lock, 'unlock')).body.reason).toBe('no_stay');
});

test('normalizes a typed code and surname, and extracts a pasted code', async ({
  page,
  context,
  system,
  hotel,
}) => {
  const { guest_email, booking_code } = await hotel.createStay({ surname: "O'Hara" });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, system, guest_email);
  const codeField = page.getByRole('textbox', { name: 'Booking code' });
  const pasteText = async (text: string) => {
    await page.evaluate(`navigator.clipboard.writeText(${JSON.stringify(text)})`);
    await page.getByRole('button', { name: 'Paste code' }).click();
  };

  await codeField.fill('ABC');
  await page.getByRole('button', { name: 'Find my booking' }).click();
  await expect(page.getByText('A booking code has 8 letters or digits')).toBeVisible();
  await pasteText(`Here is our booking: ${booking_code}. See you there!`);
  await expect(codeField).toHaveValue(booking_code);
  await expect(page.getByRole('textbox', { name: 'Surname' })).toBeFocused();
  await pasteText('See you there!');
  await expect(page.getByText('No booking code to paste')).toBeVisible();
  await expect(codeField).toHaveValue(booking_code);

  const typedCode = ` ${booking_code.slice(0, 4)} - ${booking_code.slice(4)} `.toLowerCase();
  await findBooking(page, typedCode, 'o’hara ');
  await confirmCheckIn(page);
  await expect(page.getByRole('tab', { name: 'Room', selected: true })).toBeVisible();
});

test('blocks the sixth attempt for 15 minutes (acceptance check 3)', async ({
  page,
  system,
  hotel,
}) => {
  const { guest_email, booking_code } = await hotel.createStay();
  await page.clock.install();
  await signIn(page, system, guest_email);
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await findBooking(page, booking_code, 'Wrong');
    await expect(page.getByRole('alert')).toContainText(
      `It may be under another e-mail address. You are signed in as ${guest_email}.`,
    );
  }
  expect((await findBooking(page, booking_code, 'Test')).status()).toBe(429);
  await expect(page.getByRole('alert')).toContainText('Try again in 15 minutes');
  await expectNoAxeViolationsInBothThemes(page);

  await page.clock.fastForward(14 * MINUTE_MS);
  await expect(page.getByText('Try again in 1 minute')).toBeVisible();
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByText('Too many tries')).toBeHidden();
  await system.advanceTime(15 * MINUTE_MS);
  await findBooking(page, booking_code, 'Test');
  await expect(getCheckInButton(page)).toBeVisible();
});

test('enables Check in at the opening time, and retries once the room is ready', async ({
  page,
  system,
  hotel,
}) => {
  const roomPath = `/rooms/${hotel.room305.id}`;
  const stay = await hotel.createStay({ room_id: hotel.room305.id });
  await hotel.staff.patch(roomPath, { status: 'needs_cleaning' });
  await system.setTime('2027-06-11T12:50:00Z');
  await page.clock.install();
  await signIn(page, system, stay.guest_email);
  await findBooking(page, stay.booking_code, stay.surname);
  await expect(page.getByText(/Check-in opens Fri,? 11 June, 15:00/)).toBeVisible();
  await expect(getCheckInButton(page)).toBeDisabled();

  await system.advanceTime(10 * MINUTE_MS);
  await page.clock.fastForward(10 * MINUTE_MS);
  await confirmCheckIn(page);
  await expect(page.getByText('Your room is not ready yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call the hotel' })).toBeVisible();

  await hotel.staff.patch(roomPath, { status: 'vacant_clean' });
  await getCheckInButton(page).click();
  await expect(page.getByRole('tab', { name: 'Room', selected: true })).toBeVisible();
});

test('explains a cancelled booking and an ended one', async ({ page, system, hotel }) => {
  const cancelledStay = await hotel.createStay();
  const endedStay = await hotel.createStay();
  await hotel.staff.post(`/stays/${cancelledStay.id}/cancel`);
  await system.setTime('2027-06-12T09:00:00Z');
  await signIn(page, system, endedStay.guest_email);

  await findBooking(page, cancelledStay.booking_code, 'Test');
  await expect(page.getByText('This stay was cancelled')).toBeVisible();
  await findBooking(page, endedStay.booking_code, 'Test');
  await expect(page.getByText('This stay has ended. Contact the hotel')).toBeVisible();
  await expect(getCheckInButton(page)).toBeDisabled();
});

test('opens long terms in a sheet, and reveals a refusal on a small phone', async ({
  page,
  system,
  hotel,
}) => {
  await hotel.staff.patch('/hotel', { terms: `${'No smoking.\n'.repeat(100)}No pets.` });
  const stay = await hotel.createStay();
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, system, stay.guest_email);
  await findBooking(page, stay.booking_code, 'Wrong');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await findBooking(page, stay.booking_code, stay.surname);
  await page.getByRole('button', { name: 'Read all' }).click();
  await expect(page.getByRole('dialog', { name: 'Hotel terms' })).toContainText('No pets.');
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await hotel.staff.post(`/stays/${stay.id}/cancel`);
  await confirmCheckIn(page);
  await expect(page.getByText('This stay was cancelled')).toBeInViewport({ ratio: 1 });
});

test('opens the Room tab when the response to a check-in is lost', async ({
  page,
  system,
  hotel,
}) => {
  const stay = await hotel.createStay();
  await signIn(page, system, stay.guest_email);
  await page.route('**/checkin', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await findBooking(page, stay.booking_code, stay.surname);
  await confirmCheckIn(page);
  await expect(page.getByRole('tab', { name: 'Room', selected: true })).toBeVisible();
});
