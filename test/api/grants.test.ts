import { expect } from 'vitest';
import { getFloorsByArea } from '../support/apiQueries';
import { createEventRecorder } from '../support/eventRecorder';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { test } from './fixtures';

const getGrantPath = (stay: { id: string }, area: { id: string }) =>
  `/stays/${stay.id}/grants/${area.id}`;

test('a grant opens an area to one stay', async ({ system, hotel, guest }) => {
  const neighbour = await hotel.createCheckedInGuest({ guest_email: 'b.guest@example.test' });
  await system.setTime('2027-06-11T18:00+02:00');
  expect(
    await hotel.staff.put(getGrantPath(guest.stay, hotel.bar), { floors: null }),
  ).toMatchObject({
    status: 200,
    body: { stay_id: guest.stay.id, area_id: hotel.bar.id, floors: null, revoked: false },
  });
  expect(await getFloorsByArea(guest)).toHaveProperty('Rooftop bar');
  expect(await getOutcome(guest.sendCommand(hotel.bar.device, 'unlock'))).toBe('202');
  expect(await getOutcome(neighbour.sendCommand(hotel.bar.device, 'unlock'))).toBe(
    '403 not_granted',
  );
});

test('a removed grant stays on the record as revoked, and can be restored', async ({
  hotel,
  guest,
}) => {
  const path = getGrantPath(guest.stay, hotel.gym);
  expect(await getOutcome(hotel.staff.delete(path))).toBe('204');
  expect(await getOutcome(hotel.staff.delete(path))).toBe('204');
  expect(await getOutcome(guest.sendCommand(hotel.gym.device, 'unlock'))).toBe('403 not_granted');
  expect(await getFloorsByArea(guest)).not.toHaveProperty('Gym');
  expect((await hotel.staff.get(`/stays/${guest.stay.id}`)).body.grants).toMatchObject([
    { area_id: hotel.gym.id, revoked: true },
    { area_id: hotel.pool.id, revoked: false },
    { area_id: hotel.lift.id, revoked: false },
  ]);
  await hotel.staff.put(path, { floors: null });
  expect(await getOutcome(guest.sendCommand(hotel.gym.device, 'unlock'))).toBe('202');
});

test('grants set or removed before check-in take precedence over the defaults', async ({
  hotel,
}) => {
  const guest = await hotel.createBookedGuest();
  await hotel.staff.delete(getGrantPath(guest.stay, hotel.gym));
  await hotel.staff.put(getGrantPath(guest.stay, hotel.bar), { floors: null });
  await hotel.staff.put(getGrantPath(guest.stay, hotel.lift), { floors: [7] });
  expect(await getOutcome(guest.sendCommand(hotel.bar.device, 'unlock'))).toBe('403 no_stay');
  await guest.checkIn();
  expect(await getFloorsByArea(guest)).toEqual({
    Pool: [],
    'Rooftop bar': [],
    'Main lift': [3, 7],
  });
});

test("a change of the room type's defaults applies to later check-ins only", async ({
  hotel,
  guest,
}) => {
  const neighbour = await hotel.createBookedGuest({ guest_email: 'b.guest@example.test' });
  await hotel.staff.patch(`/room-types/${hotel.roomType.id}`, { default_area_ids: [] });
  await neighbour.checkIn();
  expect(await getFloorsByArea(neighbour)).toEqual({ 'Main lift': [4] });
  expect(await getFloorsByArea(guest)).toEqual({ Gym: [], Pool: [], 'Main lift': [1, 3, 5] });
});

test('each change of a grant sends stay:update to the guest', async ({ system, hotel, guest }) => {
  const recorder = await createEventRecorder(system, guest);
  await hotel.staff.put(getGrantPath(guest.stay, hotel.lift), { floors: [7] });
  expect(await recorder.takePayloads('stay:update')).toEqual([{ stay_id: guest.stay.id }]);
  await hotel.staff.delete(getGrantPath(guest.stay, hotel.lift));
  expect(await recorder.takePayloads('stay:update')).toEqual([{ stay_id: guest.stay.id }]);
});

test('refuses floors for an area that is not a lift', async ({ hotel, guest }) => {
  const request = hotel.staff.put(getGrantPath(guest.stay, hotel.gym), { floors: [1] });
  expect(await getOutcome(request)).toBe('400 invalid_request floors');
});

test('refuses to change the grants of a finished stay', async ({ hotel, guest }) => {
  await guest.post(`/stays/${guest.stay.id}/checkout`);
  const path = getGrantPath(guest.stay, hotel.gym);
  const requests = [hotel.staff.put(path, { floors: null }), hotel.staff.delete(path)];
  expect(await countOutcomes(requests)).toEqual({ '409 invalid_status': 2 });
});
