import { UNLOCK_INTERVAL_MS } from '@stayfob/contracts';
import {
  confirmDeletion,
  fillFields,
  getButton,
  getSheet,
  getTextField,
  saveSheet,
  selectOption,
} from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { openRoom } from './propertySteps';

test.beforeEach(async ({ page, system, hotel }) => {
  await signIn(page, system, hotel.staff.user.email);
  await openRoom(page, '305');
});

test('adds, edits and deletes a device, and shows its live state', async ({ page, hotel }) => {
  await getButton(page, 'New device').click();
  await selectOption(page, 'Dimmer');
  await expect(getTextField(page, 'Name')).toHaveValue('Dimmer');
  await fillFields(page, { Name: 'Desk', 'Gateway address': 'R305-LOCK' });
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('Another device has this gateway address.');
  await expectNoAxeViolationsInBothThemes(page);
  await fillFields(page, { 'Gateway address': ' R305-DESK ' });
  await saveSheet(page);

  const row = getButton(page, /R305-DESK/);
  await expect(row).toContainText('Never connected');
  await hotel.connectDevices();
  await hotel.gateway.reportState('R305-DESK', { on: true, brightness: 35 });
  await expect(row).toHaveText(/^DeskOn, 35%.*Last seen 16:0\d/s);
  await expectNoAxeViolationsInBothThemes(page);

  await row.click();
  await selectOption(page, 'Light');
  await expect(getTextField(page, 'Name')).toHaveValue('Desk');
  await fillFields(page, { Name: 'Desk lamp' });
  await saveSheet(page);
  const { body } = await hotel.staff.get(`/devices?room_id=${hotel.room305.id}`);
  expect(body.items.at(-1)).toMatchObject({
    type: 'light',
    name: 'Desk lamp',
    gateway_address: 'R305-DESK',
  });

  await row.click();
  await confirmDeletion(page, 'Delete device');
  await expect(getButton(page, /R305-/)).toHaveCount(5);
});

test('tests each device type, and confirms before unlocking an occupied room', async ({
  page,
  system,
  hotel,
}) => {
  const { executedCommands } = hotel.gateway;
  await getButton(page, 'Test devices').click();
  await getButton(page, 'Open Door').click();
  await expect(getButton(page, 'Opened')).toBeVisible();

  await hotel.createCheckedInGuest({ surname: 'Weiß' });
  await system.advanceTime(UNLOCK_INTERVAL_MS);
  await expect(page.getByText('This room is occupied.')).toBeVisible();
  await page.getByRole('switch', { name: 'Bedside' }).click();
  await page.getByRole('switch', { name: 'Ceiling' }).click();
  await selectOption(page, 'Heat');
  await getButton(page, /^Stop/).click();
  await expect
    .poll(() =>
      executedCommands.map(({ gateway_address, action }) => `${gateway_address} ${action}`).sort(),
    )
    .toEqual([
      'R305-AIRCON set',
      'R305-CURTAIN stop',
      'R305-DIMMER set',
      'R305-LIGHT set',
      'R305-LOCK unlock',
    ]);
  await expectNoAxeViolationsInBothThemes(page);

  await hotel.gateway.setMode('R305-LOCK', 'fail');
  await getButton(page, 'Open Door').click();
  await expect(getSheet(page)).toContainText('Weiß is checked in and may be inside.');
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Open Door').click();
  expect(hotel.gateway.receivedCommands).toHaveLength(5);
  await getButton(page, 'Unlock').click();
  await expect(page.getByRole('group', { name: 'Door' })).toContainText(
    'The door did not openJammed',
  );

  await system.instance.stop();
  await expect(getButton(page, 'Open Door')).toBeDisabled();
});
