import { HOUR_MS, MINUTE_MS } from '@stayfob/contracts';
import { expect } from 'vitest';
import { listItems, listValues } from '../support/apiQueries';
import { createTestHotel, type TestHotel } from '../support/testHotel';
import { test } from './fixtures';

const getDashboard = async (hotel: TestHotel) => (await hotel.staff.get('/dashboard')).body;

test("counts and lists the uncancelled arrivals and departures of the hotel's date", async ({
  system,
  hotel,
}) => {
  await hotel.createCheckedInGuest({ surname: 'A' });
  await hotel.createStay({ surname: 'B', ends_on: '2027-06-14' });
  await hotel.createStay({ surname: 'C', starts_on: '2027-06-12', ends_on: '2027-06-14' });
  await hotel.staff.post(`/stays/${(await hotel.createStay()).id}/cancel`);
  await (await createTestHotel(system)).createStay();

  for (const [time, date, arrivals, departures] of [
    ['2027-06-11T21:59:59.999Z', '2027-06-11', ['B', 'A'], []],
    ['2027-06-11T22:00:00.000Z', '2027-06-12', ['C'], ['A']],
  ] as const) {
    await system.setTime(time);
    expect(await getDashboard(hotel)).toEqual({
      arrival_count: arrivals.length,
      departure_count: departures.length,
      offline_device_count: 0,
      failed_command_count: 0,
      date,
      server_time: time,
    });
    expect(await listValues(hotel.staff, '/stays?today=arrivals', 'surname')).toEqual(arrivals);
    expect(await listValues(hotel.staff, '/stays?today=departures', 'surname')).toEqual(departures);
  }
});

test("counts the hotel's offline room and area devices, except deleted ones", async ({
  system,
  hotel,
}) => {
  (await createTestHotel(system)).gateway.close();
  for (const address of ['R305-LOCK', 'R305-LIGHT', 'GYM-DOOR']) {
    await hotel.gateway.setMode(address, 'offline');
  }
  await hotel.staff.delete(`/devices/${hotel.room305.light.id}`);
  await system.advanceTime(3 * MINUTE_MS);
  expect(await getDashboard(hotel)).toMatchObject({ offline_device_count: 2 });
  expect(await listValues(hotel.staff, '/devices?online=false', 'location_name')).toEqual([
    'Gym',
    '305',
  ]);
});

test("counts and lists the hotel's failed and timed-out commands of the last hour", async ({
  system,
  hotel,
}) => {
  const { staff, gateway, room305 } = hotel;
  const otherHotel = await createTestHotel(system);
  for (const [mode, status] of [
    ['fail', 'failed'],
    ['silent', 'timeout'],
    ['ack', 'acked'],
  ] as const) {
    await gateway.setMode('R305-CURTAIN', mode);
    const { body: command } = await staff.sendCommand(room305.curtain, 'stop');
    if (status !== 'timeout') await staff.waitForCommandStatus(command, status);
    await system.advanceTime(MINUTE_MS);
    await staff.waitForCommandStatus(command, status);
  }

  await system.advanceTime(HOUR_MS - 3 * MINUTE_MS - 1);
  expect(await getDashboard(hotel)).toMatchObject({ failed_command_count: 2 });
  expect(await getDashboard(otherHotel)).toMatchObject({ failed_command_count: 0 });
  expect(await listItems(staff, '/dashboard/failed-commands')).toMatchObject([
    { status: 'timeout', device_name: 'Window', location_name: '305' },
    { status: 'failed', error: 'unreachable' },
  ]);
  await system.advanceTime(1);
  expect(await getDashboard(hotel)).toMatchObject({ failed_command_count: 1 });
});
