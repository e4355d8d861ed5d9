import { getFloorsByArea } from '../support/apiQueries';
import {
  expectRefusal,
  fillFields,
  fillSelectField,
  getButton,
  getSheet,
  goBack,
  OFFLINE_BANNER,
  saveSheet,
  selectOption,
  submitSheet,
} from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { getStayRows, openStay } from './staySteps';

test.use({ timezoneId: 'America/New_York' });

test('assigns a room to a booked stay, releases it, and cancels the stay', async ({
  page,
  system,
  hotel,
}) => {
  await hotel.createStay();
  await signIn(page, system, hotel.staff.user.email);
  await openStay(page);
  await expect(getButton(page, 'Force check-out')).toHaveCount(0);
  await getButton(page, 'Assign room').click();
  await fillSelectField(page, 'New room', 'Room 412');
  await submitSheet(page, 'Assign room');
  await expect(page.getByText('Room assigned at check-in')).toHaveCount(0);
  await getButton(page, 'Move room').click();
  await fillSelectField(page, 'New room', 'Any free room');
  await submitSheet(page, 'Move room');
  await expect(page.getByText('Room assigned at check-in')).toBeVisible();

  await getButton(page, 'Cancel stay').click();
  await expect(getSheet(page)).toContainText('The booking code stops working.');
  await expectNoAxeViolationsInBothThemes(page);
  await submitSheet(page, 'Cancel stay');
  await expect(page.getByText('This stay can no longer be changed')).toBeVisible();
  await expect(getButton(page, 'Edit stay')).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);
  await goBack(page);
  await expect(getStayRows(page)).toHaveText([/^TestCancelled/]);
});

test('replaces Cancel with Force check-out at check-in, signs out phones and checks out', async ({
  page,
  system,
  hotel,
}) => {
  const guest = await hotel.createBookedGuest();
  await signIn(page, system, hotel.staff.user.email);
  await openStay(page);
  await getButton(page, 'Cancel stay').click();
  await guest.checkIn();
  await expectRefusal(
    page,
    'Cancel stay',
    'This is not possible after check-in. Use check-out to end the stay.',
  );
  await getButton(page, 'Keep stay').click();
  await expect(getButton(page, 'Force check-out')).toBeVisible();
  await expect(getButton(page, 'Cancel stay')).toHaveCount(0);

  await getButton(page, /^Sign out guest's phones/).click();
  await expectNoAxeViolationsInBothThemes(page);
  await submitSheet(page, "Sign out guest's phones");
  expect((await guest.get('/stay')).status).toBe(401);

  await getButton(page, 'Force check-out').click();
  await expect(getSheet(page)).toContainText('room 305 is marked for cleaning');
  await expectNoAxeViolationsInBothThemes(page);
  await submitSheet(page, 'Force check-out');
  await expect(page.getByText('Guest checked out. Room 305 needs cleaning.')).toBeVisible();
  await expect(page.getByText('Departed')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await hotel.staff.get(`/rooms/${hotel.room305.id}`)).body.status).toBe('needs_cleaning');
  await expectNoAxeViolationsInBothThemes(page);
});

test('shows the defaults before check-in, and changes grants and lift floors', async ({
  page,
  context,
  system,
  hotel,
}) => {
  const guest = await hotel.createBookedGuest();
  await signIn(page, system, hotel.staff.user.email);
  await openStay(page);
  const getSwitch = (name: string) => page.getByRole('switch', { name });
  const floorsButton = getButton(page, /^Floors for Main lift/);
  await expect(page.getByText('Comes with the room type')).toHaveCount(3);
  await expect(getSwitch('Rooftop bar')).not.toBeChecked();
  await expectNoAxeViolationsInBothThemes(page);

  await getSwitch('Pool').click();
  await expect(page.getByText('Off for this stay')).toBeVisible();
  await getSwitch('Rooftop bar').click();
  await expect(page.getByText('Added for this stay')).toBeVisible();
  await floorsButton.click();
  await page.getByRole('checkbox', { name: "Use the lift's floors" }).uncheck();
  await fillFields(page, { Floors: '1, 5, roof' });
  await expectRefusal(page, 'Save', '“roof” is not a floor.');
  await fillFields(page, { Floors: '1, 5, 7' });
  await page.getByRole('checkbox', { name: '1', exact: true }).click();
  await expectNoAxeViolationsInBothThemes(page);
  await saveSheet(page);
  await expect(floorsButton).toHaveText('Floors 5, 7');

  await guest.checkIn();
  expect(await getFloorsByArea(guest)).toEqual({
    Gym: [],
    'Rooftop bar': [],
    'Main lift': [3, 5, 7],
  });
  await floorsButton.click();
  await page.getByRole('checkbox', { name: "Use the lift's floors" }).check();
  await saveSheet(page);
  expect((await hotel.staff.get(`/stays/${guest.stay.id}`)).body.grants).toContainEqual(
    expect.objectContaining({ area_id: hotel.lift.id, floors: null, revoked: false }),
  );

  await page.route('**/grants/*', (route) => route.abort());
  await getSwitch('Gym').click();
  await expect(page.getByRole('alert')).toContainText('No connection.');
  await expect(getSwitch('Gym')).toBeChecked();
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getSwitch('Gym')).toBeDisabled();
  await expect(page.getByText(guest.stay.booking_code)).toBeVisible();
});

test('checks access now and at a chosen hotel time, live, and links to the access log', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await guest.sendCommand(hotel.gym.device, 'unlock');
  await hotel.staff.sendCommand(hotel.room412.lock, 'unlock');
  await signIn(page, system, hotel.staff.user.email);
  await openStay(page);
  const result = page.getByRole('group', { name: 'Access check' });
  await expect(result).toContainText('Room 305Opens');
  await expect(result).toContainText('GymOpens');
  await expect(result).toContainText('Main liftGoes to floors 1, 3, 5');
  await expect(result).toContainText('Rooftop barNo access: not included in this stay');

  await hotel.staff.delete(`/stays/${guest.stay.id}/grants/${hotel.lift.id}`);
  await expect(result).toContainText(
    "Main liftOnly the room's floor (3). Other floors: not included in this stay",
  );
  await expect(page.getByRole('switch', { name: 'Main lift' })).not.toBeChecked();

  await selectOption(page, 'Another time');
  async function selectTime(date: string, time: string) {
    await page.getByLabel('Date', { exact: true }).fill(date);
    await page.getByLabel('Time', { exact: true }).fill(time);
  }
  await selectTime('2027-06-11', '22:00');
  await expect(result).toContainText('GymNo access: outside opening hours');
  await expectNoAxeViolationsInBothThemes(page);
  await selectTime('2027-06-12', '11:00');
  await expect(result.getByText('No access: past check-out time')).toHaveCount(5);
  await selectTime('2027-06-12', '10:59');
  await expect(result).toContainText('Room 305Opens');
  await selectTime('2028-03-26', '02:30');
  await expect(page.getByText('The clocks go forward that night')).toBeVisible();

  await getButton(page, 'Access log').click();
  await expect(getButton(page, / · Opened/)).toHaveText([/^GymTest · Opened/]);
});

test('repeats the current access check when the gym closes', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await page.clock.install();
  await signIn(page, system, hotel.staff.user.email);
  await openStay(page, guest.stay.surname);
  const result = page.getByRole('group', { name: 'Access check' });
  await expect(result).toContainText('GymOpens');
  await system.setTime('2027-06-11T22:00+02:00');
  await page.clock.fastForward('01:00');
  await expect(result).toContainText('GymNo access: outside opening hours');
});
