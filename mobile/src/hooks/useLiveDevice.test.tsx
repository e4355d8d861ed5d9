import type { DeviceSummary } from '@stayfob/contracts';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { advanceTime, createFakeBackend, deliverEvent } from '../../test/fakeBackend';
import { createDevice, createGuestStay } from '../../test/records';
import { renderWithBackend } from '../../test/renderWithBackend';
import { useGuestStay } from './useGuestStay';
import { useLiveDevice } from './useLiveDevice';

jest.useFakeTimers();

const recordRender = jest.fn();
const dimmer = createDevice('dimmer', { state: { brightness: 20 }, state_version: 1 });
const stay = createGuestStay({ devices: [dimmer, createDevice('light')] });

function Tile({ device }: { device: DeviceSummary }) {
  const { name, online, state } = useLiveDevice(device);
  recordRender(name);
  return <Text>{`${name} online=${online} brightness=${state.brightness}`}</Text>;
}

function TileList() {
  recordRender('list');
  return useGuestStay().data?.devices.map((device) => <Tile key={device.id} device={device} />);
}

function reportDimmer(brightness: number, state_version: number, online = true) {
  deliverEvent('device:state', {
    device_id: dimmer.id,
    online,
    state: { brightness },
    state_version,
  });
}

test('re-renders only the tile of the reported device', async () => {
  await renderWithBackend(<TileList />, await createFakeBackend({ stay }));
  recordRender.mockClear();
  reportDimmer(80, 2);
  await advanceTime(100);
  expect(recordRender.mock.calls).toEqual([['dimmer']]);
});

test('keeps newer events when a slow refetch returns older values (case D2)', async () => {
  const backend = await createFakeBackend({ stay });
  await renderWithBackend(<TileList />, backend);
  const response = {
    stay: { ...stay, devices: [{ ...dimmer, name: 'Ceiling' }] },
    server_time: backend.getServerTime(),
  };
  backend.api.setRoute(
    'GET /stay',
    () => new Promise((resolve) => setTimeout(resolve, 1000, response)),
  );
  deliverEvent('stay:update');
  await advanceTime(100);
  reportDimmer(80, 2, false);
  await advanceTime(2000);
  expect(screen.getByText('Ceiling online=false brightness=80')).toBeOnTheScreen();
});

test('ignores an event with an older state_version', async () => {
  await renderWithBackend(<TileList />, await createFakeBackend({ stay }));
  reportDimmer(80, 3);
  reportDimmer(50, 2);
  expect(screen.getByText('dimmer online=true brightness=80')).toBeOnTheScreen();
});

test('takes online from a refetch that starts after the event', async () => {
  await renderWithBackend(<TileList />, await createFakeBackend({ stay }));
  reportDimmer(20, 1, false);
  expect(screen.getByText('dimmer online=false brightness=20')).toBeOnTheScreen();
  deliverEvent('stay:update');
  await advanceTime(100);
  expect(screen.getByText('dimmer online=true brightness=20')).toBeOnTheScreen();
});
