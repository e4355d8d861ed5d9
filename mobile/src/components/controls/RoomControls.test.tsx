import NativeSlider from '@react-native-community/slider';
import type { DeviceSummary } from '@stayfob/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ErrorResponse } from '../../../test/FakeApi';
import {
  advanceTime,
  createFakeBackend,
  deliverEvent,
  setAppState,
} from '../../../test/fakeBackend';
import { FakeSocket } from '../../../test/FakeSocket';
import { createDevice, createGuestStay } from '../../../test/records';
import { pressControl, renderWithProviders } from '../../../test/render';
import { RoomScreen } from '../../screens/Room/RoomScreen';
import { STEP_DEBOUNCE_MS } from './useRequestedValue';

const mockRecordRender = jest.fn();

jest.mock('./DeviceTile', () => {
  const { Profiler } = jest.requireActual('react');
  const { DeviceTile } = jest.requireActual('./DeviceTile');
  return {
    DeviceTile: (props: any) => (
      <Profiler id={props.control.device.id} onRender={(id: string) => mockRecordRender(id)}>
        <DeviceTile {...props} />
      </Profiler>
    ),
  };
});
jest.useFakeTimers();

const light = createDevice('light', { state: { on: false } });
const dimmer = createDevice('dimmer', { state: { on: true, brightness: 20 } });
const aircon = createDevice('aircon', { state: { on: true, target_temperature: 22 } });

async function renderRoom(...devices: DeviceSummary[]) {
  const backend = await createFakeBackend({ stay: createGuestStay({ devices }) });
  const { api } = backend;
  api.setRoute('POST /devices/:id/commands', () => ({ status: 'pending' }));
  await renderWithProviders(<RoomScreen />, backend);
  const getSentParams = () =>
    api.getRequests('POST /devices/:id/commands').map(({ body }) => body.params);
  return { api, getSentParams };
}

function reportState({ id }: DeviceSummary, state: object) {
  deliverEvent('device:state', { device_id: id, online: true, state, state_version: 1 });
}

it('re-renders only the tile of a device:state event', async () => {
  await renderRoom(light, dimmer, aircon, createDevice('curtain'));
  expect(new Set(mockRecordRender.mock.calls.flat()).size).toBe(4);
  mockRecordRender.mockClear();
  reportState(dimmer, { on: true, brightness: 80 });
  await advanceTime(1000);
  expect(screen.getByText('On, 80%')).toBeOnTheScreen();
  expect(mockRecordRender.mock.calls).toEqual([[dimmer.id]]);
});

it('moves a switch only when the device reports', async () => {
  const { getSentParams } = await renderRoom(light);
  await pressControl(light.name, 'switch');
  expect(getSentParams()).toEqual([{ on: true }]);
  expect(screen.getByLabelText('Sending…')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
  reportState(light, { on: true });
  expect(screen.getByRole('switch')).toBeChecked();
});

it('displays no value for a key that was never reported', async () => {
  const { getSentParams } = await renderRoom(createDevice('dimmer'), createDevice('aircon'));
  expect(screen.getAllByText('No status yet')).toHaveLength(2);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'No status yet' });
  expect(screen.queryByText(/\d\s°C/)).toBeNull();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  await pressControl('Decrease temperature');
  await advanceTime(STEP_DEBOUNCE_MS);
  expect(getSentParams()).toEqual([{ target_temperature: 21.5 }]);
});

describe('temperature stepper', () => {
  it.each([
    { buttonName: 'Increase', tapCount: 3, expectedValue: 23.5 },
    { buttonName: 'Increase', tapCount: 18, expectedValue: 30 },
    { buttonName: 'Decrease', tapCount: 14, expectedValue: 16 },
  ])(
    'sends only $expectedValue after $tapCount taps on $buttonName',
    async ({ buttonName, tapCount, expectedValue }) => {
      const { getSentParams } = await renderRoom(aircon);
      for (let index = 0; index < tapCount; index++) {
        await pressControl(`${buttonName} temperature`);
        await advanceTime(STEP_DEBOUNCE_MS / 2);
      }
      await advanceTime(STEP_DEBOUNCE_MS);
      expect(getSentParams()).toEqual([{ target_temperature: expectedValue }]);
      expect(screen.getByText('On, 22.0 °C')).toBeOnTheScreen();
    },
  );

  it('returns to the reported value after a refusal', async () => {
    const { api } = await renderRoom(aircon);
    api.setRoute('POST /devices/:id/commands', () => new ErrorResponse('device_offline'));
    await pressControl('Increase temperature');
    expect(screen.getByText('22.5 °C')).toBeOnTheScreen();
    await advanceTime(2 * STEP_DEBOUNCE_MS);
    expect(screen.getByText('22.0 °C')).toBeOnTheScreen();
    expect(screen.getByText(/This device is offline/)).toBeOnTheScreen();
  });

  it('discards an unsent value when the connection drops', async () => {
    const { getSentParams } = await renderRoom(aircon);
    await pressControl('Increase temperature');
    act(() => void FakeSocket.latest.disconnect('transport close'));
    expect(screen.getByRole('switch')).toBeDisabled();
    FakeSocket.latest.connect();
    await advanceTime(2 * STEP_DEBOUNCE_MS);
    expect(screen.getByRole('switch')).toBeEnabled();
    expect(getSentParams()).toEqual([]);
  });

  it('sends an unsent value once, without the delay, on entering the background', async () => {
    const { getSentParams } = await renderRoom(aircon);
    await pressControl('Increase temperature');
    setAppState('background');
    await advanceTime(10);
    expect(getSentParams()).toEqual([{ target_temperature: 22.5 }]);
    setAppState('active');
    await advanceTime(2 * STEP_DEBOUNCE_MS);
    expect(getSentParams()).toHaveLength(1);
  });
});

describe('brightness slider', () => {
  it('sends on release, and switches on a light that is off', async () => {
    const { getSentParams } = await renderRoom({ ...dimmer, state: { on: false, brightness: 0 } });
    const slider = screen.UNSAFE_getByType(NativeSlider);
    fireEvent(slider, 'slidingStart', 0);
    fireEvent(slider, 'valueChange', 25);
    await advanceTime(2 * STEP_DEBOUNCE_MS);
    fireEvent(slider, 'slidingComplete', 50);
    await advanceTime(10);
    expect(getSentParams()).toEqual([{ on: true, brightness: 50 }]);
  });

  it('sends one command for consecutive screen reader actions', async () => {
    const { getSentParams } = await renderRoom(dimmer);
    for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
    }
    await advanceTime(2 * STEP_DEBOUNCE_MS);
    expect(getSentParams()).toEqual([{ brightness: 40 }]);
  });
});
