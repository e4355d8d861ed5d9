import { createHotel } from '../../backend/src/services/hotelService';
import { addStaff } from '../../backend/src/services/staffService';
import { SAMPLE_HOTEL } from '../../dev/seed/seedDatabase';
import { takeSentEmails } from '../support/outbox';
import {
  expectRefusal,
  fillFields,
  fillSelectField,
  getButton,
  getSheet,
  getTextField,
  goBack,
  openTab,
  saveSheet,
  submitSheet,
} from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { getStayRows, openStay } from './staySteps';

// The phone's date is 12 June while the hotel's is 11 June.
test.use({ timezoneId: 'Pacific/Auckland', permissions: ['clipboard-read', 'clipboard-write'] });

test('creates a stay, and keeps the input after invalid fields, an overlap and a lost connection', async ({
  page,
  context,
  system,
  hotel,
}) => {
  await hotel.createStay({ room_id: hotel.room305.id, ends_on: '2027-06-15' });
  await signIn(page, system, hotel.staff.user.email);
  await takeSentEmails(system);
  await openTab(page, 'Stays');
  await getButton(page, 'New stay').click();
  await expect(getButton(page, 'Room type, Double')).toBeVisible();
  // The preselected room type is not an unsaved change.
  await submitSheet(page, 'Close');
  await getButton(page, 'New stay').click();
  const startDate = page.getByLabel('Check-in date');
  const endDate = page.getByLabel('Check-out date');
  await expect(startDate).toHaveValue('2027-06-11');
  await startDate.fill('2027-06-14');
  await expect(endDate).toHaveValue('2027-06-15');

  await fillFields(page, { 'Guest e-mail': 'b.guest' });
  await expectRefusal(page, 'Create stay', 'Enter an e-mail address');
  await expect(page.getByText('This field is required')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
  await fillFields(page, { 'Guest e-mail': 'B.Guest@example.test', Surname: 'Weiß' });
  await endDate.fill('2027-06-14');
  await expectRefusal(page, 'Create stay', 'Check-out must be after check-in');

  await endDate.fill('2027-06-17');
  await getButton(page, 'Increase Guests').click();
  await fillSelectField(page, 'Fixed room (optional)', 'Room 305');
  await fillSelectField(page, 'E-mail language', 'Deutsch');
  await expectRefusal(
    page,
    'Create stay',
    'Room 305 is reserved for 11 Jun – 15 Jun 2027. Move or cancel that stay first.',
  );
  await startDate.fill('2027-06-15');
  await context.setOffline(true);
  await expectRefusal(page, 'Create stay', 'No connection.');
  await context.setOffline(false);
  await submitSheet(page, 'Create stay');

  await expect(
    page.getByText('The booking code and QR code are being e-mailed to b.guest@example.test'),
  ).toBeVisible();
  const [stay] = (await hotel.staff.get('/stays?search=weiss')).body.items;
  expect(stay).toMatchObject({
    surname: 'Weiß',
    room_number: '305',
    starts_on: '2027-06-15',
    ends_on: '2027-06-17',
    guests: 2,
  });
  expect(await takeSentEmails(system)).toMatchObject([
    {
      to: 'b.guest@example.test',
      subject: expect.stringContaining('Ihre Buchung'),
      text: expect.stringContaining(stay.booking_code),
    },
  ]);
  await getButton(page, 'Copy booking code').click();
  await expect(page.getByText('Booking code copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(stay.booking_code);
  await goBack(page);
  await expect(getStayRows(page)).toHaveText([/^Weiß/, /^Test/]);
});

test('sends only changed fields, and issues a new code for a new e-mail address', async ({
  page,
  system,
  hotel,
}) => {
  const stay = await hotel.createStay();
  await signIn(page, system, hotel.staff.user.email);
  await takeSentEmails(system);
  await openStay(page);
  async function saveChanges() {
    const [request] = await Promise.all([
      page.waitForRequest((request) => request.method() === 'PATCH'),
      saveSheet(page),
    ]);
    return request.postDataJSON();
  }

  await getButton(page, 'Edit stay').click();
  await fillFields(page, { Surname: "O'Hara", 'Guest e-mail': 'A.Guest@example.test' });
  await expect(getButton(page, /^E-mail language/)).toHaveCount(0);
  await hotel.staff.patch(`/stays/${stay.id}`, { guests: 4 });
  await expect(page.getByText('1 night · 4 guests')).toBeAttached();
  expect(await saveChanges()).toEqual({ surname: "O'Hara" });
  await expect(page.getByRole('heading', { name: "O'Hara" })).toBeVisible();
  await expect(page.getByText(stay.booking_code)).toBeVisible();

  await getButton(page, 'Edit stay').click();
  await fillFields(page, { 'Guest e-mail': 'b.guest@example.test' });
  await fillSelectField(page, 'E-mail language', 'Français');
  expect(await saveChanges()).toEqual({ guest_email: 'b.guest@example.test', locale: 'fr' });
  await expect(page.getByText('A new booking code and QR code are being e-mailed')).toBeVisible();
  const { booking_code } = (await hotel.staff.get(`/stays/${stay.id}`)).body;
  expect(booking_code).not.toBe(stay.booking_code);
  await expect(page.getByText(booking_code)).toBeVisible();
  expect(await takeSentEmails(system)).toMatchObject([
    { to: 'b.guest@example.test', text: expect.stringContaining(booking_code) },
  ]);
});

test('extends a checked-in stay and moves its room, naming each refusal (case C1)', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await hotel.createStay({
    surname: 'Weiß',
    room_id: hotel.room305.id,
    starts_on: '2027-06-14',
    ends_on: '2027-06-16',
  });
  const suite = (await hotel.staff.post('/room-types', { name: 'Suite' })).body;
  const roomPath = `/rooms/${hotel.room412.id}`;
  await hotel.staff.patch(roomPath, { status: 'needs_cleaning', room_type_id: suite.id });
  await signIn(page, system, hotel.staff.user.email);
  await openStay(page);

  await getButton(page, 'Edit stay').click();
  await expect(getTextField(page, 'Guest e-mail')).not.toBeEditable();
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, 'Close').click();

  await getButton(page, 'Extend stay').click();
  await getButton(page, 'Increase Extra nights').click();
  await getButton(page, 'Increase Extra nights').click();
  await expectRefusal(page, 'Extend stay', 'Room 305 is reserved for 14 Jun – 16 Jun 2027.');
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, 'Decrease Extra nights').click();
  await expect(getSheet(page)).toContainText(/Mon,? 14 June, 11:00/);
  await submitSheet(page, 'Extend stay');
  await expect(page.getByText('3 nights · 2 guests')).toBeVisible();

  await getButton(page, 'Move room').click();
  await expectRefusal(page, 'Move room', 'This field is required');
  await fillSelectField(page, 'New room', 'Room 412');
  await expectRefusal(
    page,
    'Move room',
    'Room 412 needs cleaning. Mark it clean or choose another room.',
  );
  await expectNoAxeViolationsInBothThemes(page);
  await hotel.staff.patch(roomPath, { status: 'vacant_clean' });
  await submitSheet(page, 'Move room');
  await expect(page.getByText('The stay is now in room 412')).toBeVisible();
  expect((await guest.get('/stay')).body.stay).toMatchObject({
    access_ends_at: '2027-06-14T09:00:00.000Z',
    room: { number: '412' },
    room_type: { name: 'Suite' },
  });
});

test("adds a hotel's first room type from the stay form and keeps the input", async ({
  page,
  system,
}) => {
  const { id } = await createHotel(system.context, SAMPLE_HOTEL);
  const { email } = await addStaff(system.context, id, 'front.desk@example.test');
  await signIn(page, system, email);
  await getButton(page, 'New stay').click();
  await fillFields(page, { 'Guest e-mail': 'a.guest@example.test', Surname: 'Test' });
  await expectRefusal(page, 'Create stay', 'This field is required');
  await getButton(page, /^Add a room type first/).click();
  await fillFields(page, { Name: 'Suite' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Room type, Suite')).toBeVisible();
  await submitSheet(page, 'Create stay');
  await expect(page.getByRole('heading', { name: 'Test' })).toBeVisible();
  await expect(getButton(page, /^No areas yet/)).toBeVisible();
});
