import { describe, expect, onTestFinished, vi } from 'vitest';
import { listValues } from '../support/apiQueries';
import { countOutcomes, getOutcome, repeatRequest } from '../support/outcomes';
import { createTestHotel, requestCheckIn } from '../support/testHotel';
import { START_TIME } from '../support/testSystem';
import { test } from './fixtures';

describe('a claim', () => {
  test('shows the booking before check-in opens, and changes nothing', async ({ hotel }) => {
    const guest = await hotel.createBookedGuest({
      starts_on: '2027-12-24',
      ends_on: '2027-12-27',
      guests: 3,
    });
    expect(await guest.claimStay()).toMatchObject({
      status: 200,
      body: {
        id: guest.stay.id,
        hotel: { name: hotel.name, terms: hotel.terms, timezone: 'Europe/Berlin' },
        room_type: { name: 'Double' },
        starts_on: '2027-12-24',
        ends_on: '2027-12-27',
        guests: 3,
        checkin_opens_at: '2027-12-24T14:00:00.000Z',
      },
    });
    expect((await hotel.staff.get(`/stays/${guest.stay.id}`)).body).toEqual(guest.stay);
  });

  test('reads the code and the surname as people type them (case C4)', async ({ hotel }) => {
    const guest = await hotel.createBookedGuest();
    const booking_code = guest.stay.booking_code.toLowerCase().replace(/..../, ' $& - ');
    for (const [storedSurname, surname, expectedOutcome] of [
      ['Yıldız', 'YILDIZ', '200'],
      ["O'Hara", 'o’hara ', '200'],
      ['Weiß', 'WEISS', '200'],
      ['王', '李', '404 booking_not_found'],
      ['王', '--', '400 invalid_request surname'],
    ]) {
      await hotel.staff.patch(`/stays/${guest.stay.id}`, { surname: storedSurname });
      const outcome = await getOutcome(guest.claimStay({ booking_code, surname }));
      expect(outcome, surname).toBe(expectedOutcome);
    }
  });
});

describe('a check-in', () => {
  test('links the stay, occupies a room and adds the default grants (acceptance check 2)', async ({
    hotel,
    guest,
  }) => {
    const { staff, gym, pool, lift } = hotel;
    expect((await staff.get(`/stays/${guest.stay.id}`)).body).toMatchObject({
      status: 'checked_in',
      guest_user_id: guest.user.id,
      room_id: hotel.room305.id,
      guests: 2,
      checked_in_at: START_TIME,
      grants: [gym, pool, lift].map(({ id }) => ({ area_id: id, floors: null, revoked: false })),
    });
    expect(await listValues(staff, '/rooms?status=occupied', 'number')).toEqual(['305']);
  });

  test('returns the same body as GET /stay, without staff-only fields', async ({ hotel }) => {
    const { room305, gym } = hotel;
    const guest = await hotel.createBookedGuest();
    const { status, body } = await guest.checkIn();
    expect([status, body]).toEqual([200, (await guest.get('/stay')).body]);

    const { devices, areas, ...stay } = body.stay;
    expect(stay).toEqual({
      id: guest.stay.id,
      status: 'checked_in',
      starts_on: '2027-06-11',
      ends_on: '2027-06-12',
      guests: 2,
      checked_in_at: START_TIME,
      access_ends_at: '2027-06-12T09:00:00.000Z',
      hotel: (await hotel.staff.get('/hotel')).body,
      room_type: { id: hotel.roomType.id, name: 'Double' },
      room: { id: room305.id, number: '305', floor: 3 },
    });
    expect(devices).toHaveLength(5);
    expect(devices[0]).toEqual({
      id: room305.lock.id,
      type: 'door_lock',
      name: 'Door',
      online: true,
      state: { locked: true },
      state_version: 1,
    });
    expect(areas[0]).toEqual({
      id: gym.id,
      name: 'Gym',
      kind: 'gym',
      hours: gym.hours,
      is_open: true,
      opens_at: null,
      closes_at: '2027-06-11T20:00:00.000Z',
      floors: [],
      device: {
        id: gym.device_id,
        type: 'area_door',
        name: 'Gym controller',
        online: true,
        state: {},
        state_version: 0,
      },
    });
  });

  test("ignores the address's case and the server's time zone (case C3)", async ({ hotel }) => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    onTestFinished(() => void vi.unstubAllEnvs());
    const guest = await hotel.createBookedGuest({ guest_email: 'A.Guest@Example.test' });
    expect(guest.user.email).toBe('a.guest@example.test');
    expect((await guest.checkIn()).body.stay).toMatchObject({ ends_on: '2027-06-12' });
  });

  test.for([
    ['15:00', '2027-06-11T12:59:59.999Z', '409 checkin_not_open'],
    ['15:00', '2027-06-11T13:00Z', '200'],
    [null, '2027-06-11T09:59:59.999Z', '409 checkin_not_open'],
    [null, '2027-06-11T10:00Z', '200'],
    ['15:00', '2027-06-11T23:30Z', '200'],
    ['15:00', '2027-06-12T09:00Z', '403 expired'],
  ] as const)(
    'with checkin_time=%s at %s gives %s (case C2)',
    async ([checkin_time, time, expectedOutcome], { system }) => {
      await system.setTime(time);
      const guest = await (await createTestHotel(system, { checkin_time })).createBookedGuest();
      expect(await getOutcome(guest.checkIn())).toBe(expectedOutcome);
    },
  );

  test('requires terms_accepted=true', async ({ hotel }) => {
    const guest = await hotel.createBookedGuest();
    const requests = [false, undefined].map((terms_accepted) => guest.checkIn({ terms_accepted }));
    expect(await countOutcomes(requests)).toEqual({ '400 invalid_request terms_accepted': 2 });
  });

  test('gives the first applicable refusal', async ({ hotel }) => {
    const { staff, room412 } = hotel;
    const guest = await hotel.createBookedGuest({ room_id: room412.id });
    const path = `/stays/${guest.stay.id}`;
    async function checkInOtherStay() {
      await requestCheckIn(guest, await hotel.createStay({ starts_on: '2027-06-10' }));
    }

    // Each step adds a cause that takes precedence over the causes before it.
    for (const [addCause, expectedOutcome] of [
      [
        () => staff.patch(`/rooms/${room412.id}`, { status: 'needs_cleaning' }),
        '409 room_not_ready',
      ],
      [() => staff.patch('/hotel', { checkin_time: '18:00' }), '409 checkin_not_open'],
      [() => staff.patch(path, { starts_on: '2027-06-10', ends_on: '2027-06-11' }), '403 expired'],
      [checkInOtherStay, '409 already_checked_in'],
      [() => staff.post(`${path}/cancel`), '409 invalid_status'],
    ] as const) {
      await addCause();
      expect(await getOutcome(guest.checkIn())).toBe(expectedOutcome);
    }
    const requests = repeatRequest(6, () => guest.checkIn({ surname: 'Wrong' }));
    expect(await countOutcomes(requests)).toEqual({
      '404 booking_not_found': 5,
      '429 rate_limited': 1,
    });
  });

  test('occupies one room when the request is sent twice at once', async ({ hotel }) => {
    const guest = await hotel.createBookedGuest();
    const requests = [guest.checkIn(), guest.checkIn()];
    expect(await countOutcomes(requests)).toEqual({ '200': 1, '409 invalid_status': 1 });
    expect(await listValues(hotel.staff, '/rooms', 'status')).toEqual(['occupied', 'vacant_clean']);
  });

  test('admits a user to one of two hotels at once', async ({ system, hotel }) => {
    const guest = await hotel.createBookedGuest();
    const otherStay = await (await createTestHotel(system)).createStay();
    const requests = [guest.checkIn(), requestCheckIn(guest, otherStay)];
    expect(await countOutcomes(requests)).toEqual({ '200': 1, '409 already_checked_in': 1 });
  });
});
