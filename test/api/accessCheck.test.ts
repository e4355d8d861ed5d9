import { createDailyHours } from '@stayfob/contracts';
import { expect } from 'vitest';
import { listItems } from '../support/apiQueries';
import { listDispatchedIds } from '../support/eventRecorder';
import { getOutcome } from '../support/outcomes';
import { START_TIME } from '../support/testSystem';
import { test } from './fixtures';

test('gives the current decision for the door and every area, and sends and logs nothing', async ({
  hotel,
  guest,
}) => {
  const { staff, gym, pool, bar, lift } = hotel;
  const granted = { result: 'granted', reason: null };
  const denied = { result: 'denied', reason: 'not_granted' };
  expect((await staff.get(`/stays/${guest.stay.id}/access`)).body).toEqual({
    at: START_TIME,
    room_door: granted,
    areas: [
      { id: gym.id, name: 'Gym', kind: 'gym', floors: [], ...granted },
      { id: pool.id, name: 'Pool', kind: 'pool', floors: [], ...granted },
      { id: bar.id, name: 'Rooftop bar', kind: 'other', floors: [], ...denied },
      { id: lift.id, name: 'Main lift', kind: 'lift', floors: [1, 3, 5], ...granted },
    ],
  });
  expect(await listDispatchedIds(hotel.gateway)).toEqual([]);
  expect(await listItems(staff, '/access-events')).toEqual([]);
});

test('evaluates the instant in the parameter at', async ({ hotel, guest }) => {
  const hours = createDailyHours([{ open: '06:00', close: '22:00' }]);
  await hotel.staff.patch(`/areas/${hotel.lift.id}`, { hours });
  for (const [at, doorReason, areaReason, floors] of [
    ['2027-06-11T23:00:00+02:00', null, 'outside_hours', [3]],
    ['2027-06-12T08:59:59Z', null, null, [1, 3, 5]],
    ['2027-06-12T09:00Z', 'expired', 'expired', []],
  ] as const) {
    const path = `/stays/${guest.stay.id}/access?at=${encodeURIComponent(at)}`;
    expect((await hotel.staff.get(path)).body).toMatchObject({
      at: new Date(at).toISOString(),
      room_door: { reason: doorReason },
      areas: [{ kind: 'gym', reason: areaReason }, {}, {}, { reason: areaReason, floors }],
    });
  }
});

test('refuses a booked stay, and an instant without an offset', async ({ hotel }) => {
  const path = `/stays/${(await hotel.createStay()).id}/access`;
  expect(await getOutcome(hotel.staff.get(path))).toBe('409 invalid_status');
  expect(await getOutcome(hotel.staff.get(`${path}?at=2027-06-11T23:00`))).toBe(
    '400 invalid_request at',
  );
});
