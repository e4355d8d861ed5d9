import { expect } from 'vitest';
import { listPages, listValues } from '../support/apiQueries';
import { test } from './fixtures';

test('searches e-mail address, surname, booking code and room as staff type them', async ({
  database,
  hotel,
}) => {
  await hotel.createStay({
    guest_email: 'ayse_y@example.test',
    surname: 'Yıldız',
    room_id: hotel.room412.id,
  });
  await hotel.createStay({ guest_email: 'sean+trip@example.test', surname: "O'Hara" });
  await hotel.createCheckedInGuest({ guest_email: 'wang@mail.test', surname: '王' });
  await database.queryRows(
    `update stays set booking_code = case surname when '王' then 'K7M2PQ9X' else 'ZZZZZZZ' || length(guest_email) % 10 end`,
  );

  for (const [search, expectedSurnames] of [
    ['', ['王', "O'Hara", 'Yıldız']],
    [' Sean+Trip@Example.test ', ["O'Hara"]],
    ['\u202asean+trip@example.test\u202c', ["O'Hara"]],
    ['@mail', ['王']],
    ['YILD', ['Yıldız']],
    ['o’hara', ["O'Hara"]],
    ['王', ['王']],
    ['k7m2-pq9x', ['王']],
    ['305', ['王']],
    ['412', ['Yıldız']],
    ['_', ['Yıldız']],
    ['%', []],
    ['nobody', []],
  ] as const) {
    const path = `/stays?search=${encodeURIComponent(search)}`;
    expect.soft(await listValues(hotel.staff, path, 'surname'), search).toEqual(expectedSurnames);
  }
  expect(await listValues(hotel.staff, '/stays?search=.test&status=checked_in', 'surname')).toEqual(
    ['王'],
  );
});

test('pages booked stays from the earliest arrival, and other lists from the latest', async ({
  hotel,
}) => {
  for (const [surname, day] of [
    ['B', 20],
    ['E', 25],
    ['C', 20],
    ['A', 15],
    ['D', 20],
  ] as const) {
    await hotel.createStay({ surname, starts_on: `2027-06-${day}`, ends_on: '2027-06-30' });
  }
  for (const [query, expectedPages] of [
    ['limit=2&status=booked', ['AB', 'CD', 'E']],
    ['limit=2', ['ED', 'CB', 'A']],
    ['limit=5', ['EDCBA']],
    ['status=cancelled', ['']],
  ] as const) {
    const pages = await listPages(hotel.staff, `/stays?${query}`);
    const surnamesByPage = pages.map((stays) => stays.map((stay) => stay.surname).join(''));
    expect(surnamesByPage, query).toEqual(expectedPages);
  }
});
