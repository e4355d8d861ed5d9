import { DEFAULT_PAGE_SIZE } from '@stayfob/contracts';
import { getButton, goBack, openTab, selectOption } from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { getStayRows } from './staySteps';

test('shows the loading, error and empty states, then lists, filters and searches stays live', async ({
  page,
  system,
  hotel,
}) => {
  await signIn(page, system, hotel.staff.user.email);
  const pendingRoutes: any[] = [];
  await page.route('**/stays', (route) =>
    pendingRoutes.length === 0 ? pendingRoutes.push(route) : route.abort(),
  );
  await openTab(page, 'Stays');
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await pendingRoutes[0].abort();
  await expect(page.getByRole('heading', { name: 'Could not load this' })).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'No stays yet' })).toBeVisible();

  await hotel.createCheckedInGuest();
  const { booking_code } = await hotel.createStay({
    guest_email: 'b.guest@example.test',
    surname: 'Yıldız',
    starts_on: '2027-06-20',
    ends_on: '2027-06-22',
  });
  const rows = getStayRows(page);
  await expect(rows).toHaveText([
    'YıldızBooked20 Jun – 22 Jun 2027Double',
    'TestChecked in11 Jun – 12 Jun 2027Room 305',
  ]);
  await expectNoAxeViolationsInBothThemes(page);

  for (const [searchTerm, expectedRow] of [
    ['YILDIZ', /^Yıldız/],
    ['305', /^Test/],
    [booking_code.toLowerCase(), /^Yıldız/],
    [' A.Guest@example.test\t', /^Test.*a\.guest@example\.test$/],
  ]) {
    await page.getByRole('searchbox').fill(searchTerm);
    await expect(rows).toHaveText([expectedRow]);
  }
  await selectOption(page, 'Booked');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await getButton(page, 'Show all stays').click();
  await expect(rows).toHaveCount(2);
  await selectOption(page, 'Booked');
  await expect(rows).toHaveText([/^Yıldız/]);

  await openTab(page, 'Dashboard');
  await getButton(page, /Departures/).click();
  await expect(page.getByRole('heading', { name: 'No departures today' })).toBeVisible();
  await goBack(page);
  await getButton(page, /Arrivals/).click();
  await expect(rows).toHaveText([/^Test/]);
  await expectNoAxeViolationsInBothThemes(page);
});

test('pages, virtualizes and searches 100,000 stays', async ({ page, system, database, hotel }) => {
  await database.queryRows(
    `insert into stays (id, hotel_id, room_type_id, guest_email, surname, surname_key, booking_code, starts_on, ends_on)
     select gen_random_uuid(), $1, $2, 'guest' || n || '@example.test', 'Guest ' || n, 'guest' || n,
       translate(lpad(n::text, 8, '0'), '01', 'AB'), date '2030-01-01' - n / 100, date '2030-01-03' - n / 100
     from generate_series(0, 99999) n`,
    [hotel.id, hotel.roomType.id],
  );
  await signIn(page, system, hotel.staff.user.email);
  const requestedValues = { cursor: new Set(), search: new Set() };
  page.on('request', (request) => {
    const { searchParams } = new URL(request.url());
    for (const [name, values] of Object.entries(requestedValues)) {
      if (searchParams.has(name)) values.add(searchParams.get(name));
    }
  });
  await openTab(page, 'Stays');
  const surnames = page.getByText(/^Guest \d+$/);
  await surnames.first().hover();

  // Guests 400 to 499 are on the ninth and tenth page.
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText(/^Guest 4\d\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
  await expect.poll(() => surnames.count()).toBeLessThan(3 * DEFAULT_PAGE_SIZE);
  expect(requestedValues.cursor.size).toBeLessThan(20);

  await page.getByRole('searchbox').fill('guest98765@');
  await expect(surnames).toHaveText(['Guest 98765']);
  expect([...requestedValues.search]).toEqual(['guest98765@']);
  await surnames.click();
  await expect(page.getByText('AAA98765')).toBeVisible();

  // The next test's `deleteRows` would check the foreign keys of each stay, which can take minutes.
  await system.instance.stop();
  await database.queryRows('truncate stays cascade');
});
