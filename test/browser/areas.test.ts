import { ALL_DAY_INTERVAL, createDailyHours } from '@stayfob/contracts';
import {
  confirmDeletion,
  fillFields,
  getButton,
  getSheet,
  getTextField,
  goBack,
  openTab,
  saveSheet,
  selectOption,
} from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { openArea } from './propertySteps';

test.beforeEach(async ({ page, system, hotel }) => {
  await hotel.staff.post('/room-types', { name: 'Suite' });
  await signIn(page, system, hotel.staff.user.email);
  await openTab(page, 'Areas');
});

test('creates an area with split, overnight, all-day and closed days', async ({ page, hotel }) => {
  await expect(getButton(page, /^Rooftop bar/)).toContainText('Opens at 17:00');
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, 'New area').click();
  await selectOption(page, 'Other');
  await fillFields(page, { Name: 'Sauna', 'Gateway address': 'GYM-DOOR' });
  await page.getByRole('checkbox', { name: 'Double' }).click();

  await getButton(page, /^Monday/).click();
  await page.getByLabel('Closes').fill('10:00');
  await getButton(page, 'Add a period').click();
  await page.getByLabel('Opens').last().fill('20:00');
  await page.getByLabel('Closes').last().fill('01:30');
  await expect(getSheet(page)).toContainText('Open overnight, until 01:30 the next day.');
  await page.getByRole('checkbox', { name: 'Copy to all days' }).click();
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, 'Done').click();
  for (const [weekday, mode] of Object.entries({ Saturday: 'All day', Sunday: 'Closed' })) {
    await page.getByRole('button', { name: weekday }).click();
    await selectOption(page, mode);
    await getButton(page, 'Done').click();
  }

  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('Another device has this gateway address.');
  await expectNoAxeViolationsInBothThemes(page);
  await fillFields(page, { 'Gateway address': 'SAUNA-DOOR' });
  await saveSheet(page);
  await expect(getButton(page, /^Sauna/)).toContainText('Opens at 20:00');
  expect((await hotel.staff.get('/areas')).body.items.at(-1)).toMatchObject({
    kind: 'other',
    default_room_type_ids: [hotel.roomType.id],
    hours: {
      ...createDailyHours([
        { open: '06:00', close: '10:00' },
        { open: '20:00', close: '01:30' },
      ]),
      6: [ALL_DAY_INTERVAL],
      0: [],
    },
  });
});

test('creates a lift with 40 floors and basements, tests a floor and edits the list', async ({
  page,
  hotel,
}) => {
  await getButton(page, 'New area').click();
  await selectOption(page, 'Lift');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Double', 'Suite']);
  await expect(getButton(page, /All day$/)).toHaveCount(7);
  await fillFields(page, {
    Name: 'Tower lift',
    Floors: 'B2-40, roof',
    'Gateway address': 'LIFT-2',
  });
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('“roof” is not a floor.');
  await fillFields(page, { Floors: 'B2 - 12; 14 to 40' });
  await expect(getSheet(page)).toContainText('42 floors: −2…12, 14–40');
  await saveSheet(page);

  await openArea(page, 'Tower lift');
  await expect(getButton(page, 'Floor −2')).toBeDisabled();
  await hotel.connectDevices();
  await getButton(page, 'Floor −2').click();
  await expect(page.getByText('Floor −2 is ready.')).toBeVisible();
  expect(hotel.gateway.executedCommands).toMatchObject([
    { gateway_address: 'LIFT-2', params: { floor: -2 } },
  ]);
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Edit area').click();
  await expect(getTextField(page, 'Floors')).toHaveValue('−2…12, 14–40');
  await fillFields(page, { Floors: '0 7' });
  await saveSheet(page);
  await expect(getButton(page, /^Floor /)).toHaveText(['0', '7']);
});

test("tests an area's door, links to its log, and revokes its grants on deletion", async ({
  page,
  hotel,
  guest,
}) => {
  await guest.sendCommand(hotel.pool.device, 'unlock');
  await openArea(page, 'Gym');
  await getButton(page, 'Open Gym controller').click();
  await expect(getButton(page, 'Opened')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, 'Access log').click();
  await expect(getButton(page, / · Opened/)).toHaveText([/^Gym.*\(staff\)/]);
  await goBack(page);

  await getButton(page, 'Edit area').click();
  await confirmDeletion(page, 'Delete area');
  await expect(getButton(page, /^(Gym|Pool)/)).toHaveText([/^Pool/]);
  const { body: stay } = await hotel.staff.get(`/stays/${guest.stay.id}`);
  expect(stay.grants).toContainEqual(
    expect.objectContaining({ area_id: hotel.gym.id, revoked: true }),
  );
});
