import type { ReportedState } from '@stayfob/contracts';
import { expect } from 'vitest';
import { getGuestStay } from '../support/apiQueries';
import { createEventRecorder } from '../support/eventRecorder';
import type { TestHotel } from '../support/testHotel';
import { test } from './fixtures';

const sendReport = (hotel: TestHotel, gateway_address: string, state: ReportedState) =>
  hotel.gateway.connection.sendEvent('device:report', { gateway_address, state });

const getDevice = async (hotel: TestHotel, device: { id: string }) =>
  (await hotel.staff.get(`/devices/${device.id}`)).body;

test('merges a report by key, and publishes the whole state', async ({ system, hotel, guest }) => {
  const recorder = await createEventRecorder(system, guest);
  await sendReport(hotel, 'R305-DIMMER', { brightness: 20 });
  await sendReport(hotel, 'R305-DIMMER', { on: false, brightness: 101, position: 5, rssi: -60 });
  const payload = { device_id: hotel.room305.dimmer.id, online: true };
  expect(await recorder.takePayloads('device:state')).toEqual([
    { ...payload, state: { on: true, brightness: 20 }, state_version: 2 },
    { ...payload, state: { on: false, brightness: 20 }, state_version: 3 },
  ]);
  expect((await getGuestStay(guest)).devices[1]).toMatchObject({
    state: { on: false, brightness: 20 },
    state_version: 3,
  });
});

test('acknowledges and ignores a report without a known address or a valid value', async ({
  system,
  hotel,
}) => {
  await hotel.staff.delete(`/devices/${hotel.room305.light.id}`);
  const recorder = await createEventRecorder(system, hotel.staff);
  expect(await sendReport(hotel, 'UNKNOWN', { on: true })).toMatchObject({ ok: true });
  expect(await sendReport(hotel, 'R305-LIGHT', { on: true })).toMatchObject({ ok: true });
  expect(await sendReport(hotel, 'R305-DIMMER', { on: 'yes' })).toMatchObject({ ok: true });
  expect(await recorder.takeEvents()).toEqual([]);
});

test('applies and publishes 100 unacknowledged reports in arrival order', async ({
  system,
  hotel,
  guest,
}) => {
  const recorder = await createEventRecorder(system, guest);
  const values = Array.from({ length: 100 }, (_, index) => index + 1);
  await Promise.all(values.map((brightness) => sendReport(hotel, 'R305-DIMMER', { brightness })));
  const payloads = await recorder.takePayloads('device:state');
  expect(payloads.map(({ state }) => state.brightness)).toEqual(values);
  expect((await getDevice(hotel, hotel.room305.dimmer)).state.brightness).toBe(100);
});

test('applies a reply and the relock report that follows it in arrival order', async ({
  system,
  hotel,
  guest,
}) => {
  const recorder = await createEventRecorder(system, guest);
  await hotel.gateway.setMode('R305-LOCK', 'silent');
  const { id } = (await guest.sendCommand(hotel.room305.lock, 'unlock')).body;
  const reply = { command_id: id, ok: true, state: { locked: false } };
  await Promise.all([
    hotel.gateway.connection.sendEvent('command:reply', reply),
    sendReport(hotel, 'R305-LOCK', { locked: true }),
  ]);
  const payloads = await recorder.takePayloads('device:state');
  expect(payloads.map(({ state }) => state.locked)).toEqual([false, true]);
  expect((await getDevice(hotel, hotel.room305.lock)).state).toEqual({ locked: true });
});

test("shows an area device's state to staff, and to no guest", async ({ system, hotel, guest }) => {
  const guestRecorder = await createEventRecorder(system, guest);
  const staffRecorder = await createEventRecorder(system, hotel.staff);
  await guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 });
  await guestRecorder.waitForEvent('command:update');
  await sendReport(hotel, 'LIFT-1', { enabled_floor: 4 });

  expect(await staffRecorder.takeEvents()).toMatchObject([
    { name: 'device:state', payload: { state: { enabled_floor: 5 } } },
    { name: 'command:update', payload: { state: { enabled_floor: 5 } } },
    { name: 'device:state', payload: { state: { enabled_floor: 4 } } },
  ]);
  expect(await guestRecorder.takeEvents()).toMatchObject([
    { name: 'command:update', payload: { status: 'acked', state: null } },
  ]);
  const { areas } = await getGuestStay(guest);
  expect(areas.map(({ device }: any) => device.state)).toEqual([{}, {}, {}]);
});
