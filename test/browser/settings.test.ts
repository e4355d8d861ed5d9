import {
  confirmDeletion,
  fillFields,
  getButton,
  getSheet,
  saveSheet,
  selectOption,
} from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { openRoomTypes } from './propertySteps';

test('edits the hotel settings without Intl.supportedValuesOf', async ({ page, system, hotel }) => {
  await page.addInitScript('delete Intl.supportedValuesOf');
  await signIn(page, system, hotel.staff.user.email);
  await getButton(page, 'Settings').click();
  await expect(getButton(page, /^Language/)).toBeVisible();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, /^Hotel settings/).click();
  await getButton(page, 'Time zone, Europe/Berlin').click();
  await page.getByRole('searchbox').fill('são paulo');
  await expectNoAxeViolationsInBothThemes(page);
  await selectOption(page, 'America/Sao Paulo');
  await expect(page.getByText(/changes when the keys of current guests stop/)).toBeVisible();
  await page.getByLabel('Check-in from').fill('14:00');
  await page.getByLabel('Check-out by').fill('10:30');
  await fillFields(page, {
    'Hotel name': ' Hotel Paulista ',
    'Phone (optional)': 'front desk',
    'Terms (optional)': '',
  });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Use digits, spaces and + ( ) - only')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await fillFields(page, { 'Phone (optional)': '+55 (11) 5555-0100' });
  await saveSheet(page);

  await expect(getButton(page, /^Hotel settings/)).toContainText('Hotel Paulista');
  expect((await hotel.staff.get('/hotel')).body).toEqual({
    id: hotel.id,
    name: 'Hotel Paulista',
    timezone: 'America/Sao_Paulo',
    checkin_time: '14:00',
    checkout_time: '10:30',
    phone: '+55 (11) 5555-0100',
    terms: null,
  });
});

test('sets default grants, and deletes only an unused room type', async ({
  page,
  system,
  hotel,
}) => {
  await hotel.staff.post('/room-types', { name: 'Suite' });
  await signIn(page, system, hotel.staff.user.email);
  await openRoomTypes(page);
  await expect(getButton(page, /^Double/)).toContainText('Gym, Main lift, Pool');
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, /^Double/).click();
  await page.getByRole('checkbox', { name: 'Pool' }).click();
  await page.getByRole('checkbox', { name: 'Rooftop bar' }).click();
  await expectNoAxeViolationsInBothThemes(page);
  await saveSheet(page);
  await expect(getButton(page, /^Double/)).toContainText('Gym, Main lift, Rooftop bar');

  await getButton(page, /^Suite/).click();
  await confirmDeletion(page, 'Delete room type');
  await expect(getButton(page, /^(Double|Suite)/)).toHaveText([/^Double/]);
  await getButton(page, /^Double/).click();
  await confirmDeletion(page, 'Delete room type');
  await expect(getSheet(page)).toContainText(
    '2 rooms have this type. Give them another type first.',
  );
});
