import { DAY_MS, MINUTE_MS } from '@stayfob/contracts';
import { describe, expect } from 'vitest';
import { purgeExpiredRecords } from '../../backend/src/services/retentionService';
import type { ApiClient } from '../support/apiClient';
import { listItems, listPages, listValues } from '../support/apiQueries';
import { getOutcome } from '../support/outcomes';
import { requestCheckIn, type TestHotel } from '../support/testHotel';
import { START_TIME } from '../support/testSystem';
import { test } from './fixtures';

/** Logs one event for each floor, in order and at one instant. */
async function requestFloors(hotel: TestHotel, guest: ApiClient, floors: number[]) {
  for (const floor of floors) await guest.sendCommand(hotel.lift.device, 'enable_floor', { floor });
}

test('records who opened or was refused what, with the outcome of the command', async ({
  hotel,
  guest,
}) => {
  await hotel.gateway.setMode('R305-LOCK', 'fail');
  const { body: command } = await guest.sendCommand(hotel.room305.lock, 'unlock');
  await guest.waitForCommandStatus(command, 'failed');
  await guest.sendCommand(hotel.bar.device, 'unlock');
  const sharedFields = {
    hotel_id: hotel.id,
    user_id: guest.user.id,
    user_email: 'a.guest@example.test',
    user_name: 'Test',
    stay_id: guest.stay.id,
    floor: null,
    at: START_TIME,
    late_reply_at: null,
  };
  expect(await listItems(hotel.staff, '/access-events')).toMatchObject([
    {
      ...sharedFields,
      target_type: 'area',
      target_id: hotel.bar.id,
      target_name: 'Rooftop bar',
      result: 'denied',
      reason: 'not_granted',
      command_id: null,
      command_status: null,
    },
    {
      ...sharedFields,
      target_type: 'room_door',
      target_id: hotel.room305.id,
      target_name: '305',
      result: 'granted',
      reason: null,
      command_id: command.id,
      command_status: 'failed',
      command_error: 'jammed',
    },
  ]);
});

test('filters by room, area, user, stay, result and time', async ({ system, hotel, guest }) => {
  const { staff, room305, room412, gym, bar } = hotel;
  for (const [client, device] of [
    [guest, room305.lock],
    [guest, room412.lock],
    [staff, gym.device],
    [guest, bar.device],
  ] as const) {
    await client.sendCommand(device, 'unlock');
    await system.advanceTime(MINUTE_MS);
  }
  for (const [query, expectedTargets] of [
    ['', ['Rooftop bar', 'Gym', '412', '305']],
    [`room_id=${room412.id}`, ['412']],
    [`area_id=${gym.id}`, ['Gym']],
    [`user_id=${staff.user.id}`, ['Gym']],
    [`stay_id=${guest.stay.id}`, ['Rooftop bar', '412', '305']],
    ['result=denied', ['Rooftop bar', '412']],
    [`result=granted&user_id=${guest.user.id}`, ['305']],
    ['from=2027-06-11T14:01Z&to=2027-06-11T14:03Z', ['Gym', '412']],
    [`room_id=${room305.id}&result=denied`, []],
  ] as const) {
    const targets = await listValues(staff, `/access-events?${query}`, 'target_name');
    expect(targets, query).toEqual(expectedTargets);
  }
});

test('shows a guest only the own events of the current stay, whatever the filter', async ({
  hotel,
  guest,
}) => {
  const neighbour = await hotel.createCheckedInGuest({ guest_email: 'b.guest@example.test' });
  await requestFloors(hotel, guest, [11]);
  await requestFloors(hotel, neighbour, [12]);
  const listFloors = (query = '') => listValues(guest, `/access-events?${query}`, 'floor');
  expect(await listFloors(`user_id=${neighbour.user.id}`)).toEqual([11]);
  expect(await listFloors(`stay_id=${neighbour.stay.id}`)).toEqual([11]);

  await guest.post(`/stays/${guest.stay.id}/checkout`);
  expect(await listFloors()).toEqual([]);

  await hotel.staff.patch(`/rooms/${hotel.room305.id}`, { status: 'vacant_clean' });
  await requestCheckIn(guest, await hotel.createStay());
  await requestFloors(hotel, guest, [13]);
  expect(await listFloors()).toEqual([13]);
});

describe('paging', () => {
  test('returns each event of one instant once, newest first', async ({ hotel, guest }) => {
    await requestFloors(hotel, guest, [11, 12, 13, 14, 15, 16]);
    for (const client of [hotel.staff, guest]) {
      const pages = await listPages(client, '/access-events?limit=2');
      expect(pages).toHaveLength(3);
      expect(pages.flat().map((event) => event.floor)).toEqual([16, 15, 14, 13, 12, 11]);
    }
  });

  test('is not shifted by a newer event', async ({ hotel, guest }) => {
    await requestFloors(hotel, guest, [11, 12, 13]);
    const { next_cursor } = (await hotel.staff.get('/access-events?limit=2')).body;
    await requestFloors(hotel, guest, [14]);
    const path = `/access-events?cursor=${next_cursor}`;
    expect(await listValues(hotel.staff, path, 'floor')).toEqual([11]);
    expect(await getOutcome(hotel.staff.get(path.slice(0, -4)))).toBe('400 invalid_request cursor');
  });
});

test('keeps the rows and names of a deleted room, device and area', async ({ hotel, guest }) => {
  const { staff, room412, gym } = hotel;
  await staff.sendCommand(room412.lock, 'unlock');
  await guest.sendCommand(gym.device, 'unlock');
  for (const path of [`/devices/${room412.lock.id}`, `/rooms/${room412.id}`, `/areas/${gym.id}`]) {
    expect(await getOutcome(staff.delete(path))).toBe('204');
  }
  const listTargets = (query: string) =>
    listValues(staff, `/access-events?${query}`, 'target_name');
  expect(await listTargets('')).toEqual(['Gym', '412']);
  expect(await listTargets(`room_id=${room412.id}`)).toEqual(['412']);
  expect(await listTargets(`area_id=${gym.id}`)).toEqual(['Gym']);
});

describe('the purge', () => {
  const COUNT_QUERY = `select (select count(*)::int from access_events) as event_count,
    (select count(*)::int from commands) as command_count`;

  test('removes events and commands when they are 180 days old', async ({
    system,
    database,
    hotel,
    guest,
  }) => {
    await guest.sendCommand(hotel.room305.lock, 'unlock');
    await guest.sendCommand(hotel.room412.lock, 'unlock');
    await guest.sendCommand(hotel.room305.light, 'set', { on: true });
    await system.advanceTime(1);
    await requestFloors(hotel, guest, [5, 7]);

    await system.advanceTime(180 * DAY_MS - 2);
    await purgeExpiredRecords(system.context);
    expect(await database.queryRows(COUNT_QUERY)).toEqual([{ event_count: 4, command_count: 3 }]);
    await system.advanceTime(1);
    await purgeExpiredRecords(system.context);
    expect(await database.queryRows(COUNT_QUERY)).toEqual([{ event_count: 2, command_count: 1 }]);
  });

  test('runs when an instance starts, and removes a backlog of 1,000 events', async ({
    system,
    database,
    hotel,
    guest,
  }) => {
    await requestFloors(hotel, guest, [7]);
    await database.queryRows(
      `insert into access_events
      select copy.* from access_events as event, generate_series(2, 1000) as index,
        jsonb_populate_record(event, jsonb_build_object('id', md5(index::text)::uuid)) as copy`,
    );
    await system.advanceTime(181 * DAY_MS);
    expect(await database.queryRows(COUNT_QUERY)).toMatchObject([{ event_count: 1000 }]);
    await system.startInstance();
    await expect
      .poll(() => database.queryRows(COUNT_QUERY), { timeout: 15_000 })
      .toMatchObject([{ event_count: 0 }]);
  });
});
