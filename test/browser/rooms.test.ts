import { rooms } from '../../backend/src/models/Room';
import { createTestHotel } from '../support/testHotel';
import {
  confirmDeletion,
  fillFields,
  getButton,
  getSheet,
  getTextField,
  goBack,
  OFFLINE_BANNER,
  openTab,
  saveSheet,
  selectOption,
} from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { openRoom } from './propertySteps';

const ROOM_ROW_NAME = /^Room \d/;

test("lists and filters only the rooms of the staff's hotel (acceptance check 10)", async ({
  page,
  system,
  hotel,
}) => {
  const otherHotel = await createTestHotel(system, { name: 'Hotel B' });
  await otherHotel.staff.post('/rooms', {
    number: '901',
    floor: 9,
    room_type_id: otherHotel.roomType.id,
  });
  await signIn(page, system, hotel.staff.user.email);
  await openTab(page, 'Rooms');
  const rows = getButton(page, ROOM_ROW_NAME);
  await expect(rows).toHaveText([/305.*Vacant, clean/, /412.*Vacant, clean/]);
  await expect(page.getByRole('heading', { name: 'Floor' })).toHaveText(['Floor 3', 'Floor 4']);

  await hotel.createCheckedInGuest({ surname: 'Müller' });
  await expect(rows.first()).toContainText('Occupied');
  await expectNoAxeViolationsInBothThemes(page);
  await selectOption(page, 'Vacant, clean');
  await expect(rows).toHaveText([/412/]);
  await page.getByRole('searchbox').fill('901');
  await getButton(page, 'Show all rooms').click();
  await page.getByRole('searchbox').fill(' muller');
  await expect(rows).toHaveText([/305/]);
});

test('adds, edits and deletes a room, and keeps the input of a refused save', async ({
  page,
  system,
  hotel,
}) => {
  await signIn(page, system, hotel.staff.user.email);
  await openTab(page, 'Rooms');
  await getButton(page, 'New room').click();
  await fillFields(page, { 'Room number': '305', Floor: '201' });
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('Enter 200 or less');
  await fillFields(page, { Floor: '−1' });
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText(
    'Another room has this number. Choose a different one.',
  );
  await expect(getTextField(page, 'Floor')).toHaveValue('−1');
  await expectNoAxeViolationsInBothThemes(page);
  await fillFields(page, { 'Room number': '9' });
  await saveSheet(page);

  await getButton(page, 'Status Vacant, clean').click();
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('radio', { name: 'Out of service' }).click();
  await getButton(page, 'Edit room').click();
  await fillFields(page, { 'Room number': '9A' });
  await saveSheet(page);
  await expectNoAxeViolationsInBothThemes(page);
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Floor −1' })).toBeVisible();
  await expect(getButton(page, /^Room 9A/)).toContainText('Out of service');

  await openRoom(page, '9A');
  await getButton(page, 'Edit room').click();
  await confirmDeletion(page, 'Delete room');
  await expect(getButton(page, ROOM_ROW_NAME)).toHaveText([/305/, /412/]);
});

test('explains why a room with a current stay cannot be deleted', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  const reservation = await hotel.createStay({ room_id: hotel.room412.id });
  await signIn(page, system, hotel.staff.user.email);
  await openRoom(page, '305');
  await expect(getButton(page, /^Test Occupied/)).toContainText('12 June');
  await expect(getButton(page, /^Status/)).toHaveCount(0);
  await getButton(page, /^Test Occupied/).click();
  await expect(page.getByText(guest.user.email).first()).toBeVisible();
  await goBack(page);
  await getButton(page, 'Edit room').click();
  await confirmDeletion(page, 'Delete room');
  await expect(getSheet(page)).toContainText('Room 305 has a guest. Check them out first.');
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await goBack(page);

  await openRoom(page, '412');
  await getButton(page, 'Edit room').click();
  await confirmDeletion(page, 'Delete room');
  await expect(getSheet(page)).toContainText('Room 412 is reserved for 11 Jun – 12 Jun 2027.');

  await hotel.staff.post(`/stays/${reservation.id}/cancel`);
  await hotel.staff.delete(`/rooms/${hotel.room412.id}`);
  await getButton(page, 'Back to the list').click();
  await expect(getButton(page, ROOM_ROW_NAME)).toHaveText([/305/]);
});

test('offers Retry after a failed load, and keeps the list and the input while offline', async ({
  page,
  context,
  system,
  hotel,
}) => {
  await page.route('**/rooms', (route) => route.abort());
  await signIn(page, system, hotel.staff.user.email);
  await openTab(page, 'Rooms');
  await expect(page.getByRole('heading', { name: 'Could not load this' })).toBeVisible();
  await page.unroute('**/rooms');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, ROOM_ROW_NAME)).toHaveCount(2);

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER).last()).toBeVisible();
  await expect(getButton(page, ROOM_ROW_NAME)).toHaveCount(2);
  await getButton(page, 'New room').click();
  await fillFields(page, { 'Room number': '501', Floor: '5' });
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('No connection.');
  await context.setOffline(false);
  await saveSheet(page);
  await expect(page.getByRole('heading', { name: 'Room 501' })).toBeVisible();
});

test('mounts a bounded number of rows for 1,000 rooms', async ({ page, system, hotel }) => {
  const maxRowCount = 200;
  await system.context.database.pool.insert(rooms).values(
    Array.from({ length: 1000 }, (_, index) => ({
      hotel_id: hotel.id,
      room_type_id: hotel.roomType.id,
      number: String(1000 + index),
      floor: 10 + Math.floor(index / 25),
    })),
  );
  await signIn(page, system, hotel.staff.user.email);
  await openTab(page, 'Rooms');
  const rows = getButton(page, ROOM_ROW_NAME);
  await page.getByRole('searchbox').fill('room 1999');
  await expect(rows).toHaveCount(1);
  await getButton(page, 'Clear').click();
  await getButton(page, /^Room 305/).hover();
  expect(await rows.count()).toBeLessThan(maxRowCount);

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await getButton(page, /^Room 1999/).count()).toBe(1);
  }).toPass({ intervals: [50] });
  expect(await rows.count()).toBeLessThan(maxRowCount);
});
