import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import { advanceTime, createFakeBackend, deliverEvent } from '../../../test/fakeBackend';
import { FakeSocket } from '../../../test/FakeSocket';
import { createDevice, createGuestStay, hotel } from '../../../test/records';
import { renderWithBackend } from '../../../test/renderWithBackend';
import { KeyCard } from './KeyCard';

const POST_COMMAND = 'POST /devices/:id/commands';

jest.useFakeTimers();
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const getUnlockButton = () => screen.getByRole('button', { name: 'Unlock door' });

async function renderKeyCard(stay = createGuestStay()) {
  const backend = await createFakeBackend({ stay });
  backend.api.setRoute(POST_COMMAND, () => ({ status: 'pending' }));
  await renderWithBackend(<KeyCard stay={stay} />, backend);
  const getRequests = () => backend.api.getRequests(POST_COMMAND);
  const deliverUpdate = (status: string, error: string | null = null) => {
    deliverEvent('command:update', { command_id: getRequests().at(-1)!.body.id, status, error });
    return advanceTime(10);
  };
  return { getRequests, deliverUpdate };
}

async function confirmUnlock() {
  fireEvent(getUnlockButton(), 'accessibilityTap');
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await advanceTime(10);
}

// VoiceOver sends accessibilityTap; TalkBack and keyboards send a press without a pointer.
test.each(['accessibilityTap', 'press'])(
  'asks for confirmation on %s and sends nothing on Cancel',
  async (eventName) => {
    const { getRequests } = await renderKeyCard();
    fireEvent(getUnlockButton(), eventName);
    expect(screen.getByText('Unlock room 305?')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await advanceTime(2000);
    expect(getRequests()).toEqual([]);
  },
);

test('announces the progress and the result, with a haptic', async () => {
  const { deliverUpdate } = await renderKeyCard();
  await confirmUnlock();
  expect(getUnlockButton()).toBeBusy();
  await deliverUpdate('acked');
  expect(screen.getByText('Door opened')).toBeOnTheScreen();
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Unlocking…'],
    ['Door opened'],
  ]);
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success']]);
});

test.each([
  ['jammed', /The lock is jammed/],
  ['low_battery', /battery is low/],
  ['deadbolt_engaged', /bolted from the inside/],
  ['unreachable', /could not reach the lock/],
  ['E_MOTOR_17', /It reported a fault/],
])('explains the gateway error %s without showing its code', async (gatewayError, expectedText) => {
  const { deliverUpdate } = await renderKeyCard();
  await confirmUnlock();
  await deliverUpdate('failed', gatewayError);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/_/)).toBeNull();
  expect(getUnlockButton()).toBeEnabled();
});

test('keeps an unknown result visible while disconnected, and dials the hotel', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderKeyCard(createGuestStay({ hotel: { ...hotel, phone: '+49 (0)30 23125-000' } }));
  await confirmUnlock();
  act(() => void FakeSocket.latest.disconnect('transport close'));
  await advanceTime(10_000);
  expect(screen.getByText('The result is unknown')).toBeOnTheScreen();
  expect(getUnlockButton()).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: /Call the hotel/ }));
  expect(openUrl).toHaveBeenCalledWith('tel:+493023125000');
});

test('closes the confirmation when the connection drops', async () => {
  await renderKeyCard();
  fireEvent(getUnlockButton(), 'accessibilityTap');
  act(() => void FakeSocket.latest.disconnect('transport close'));
  expect(screen.queryByText('Unlock room 305?')).toBeNull();
});

test('unlocks the selected one of several locks', async () => {
  const devices = [
    createDevice('door_lock', { name: 'Entrance' }),
    createDevice('door_lock', { id: 'lock-2', name: 'Terrace' }),
  ];
  const { getRequests, deliverUpdate } = await renderKeyCard(createGuestStay({ devices }));
  fireEvent.press(screen.getByRole('radio', { name: 'Terrace' }));
  await confirmUnlock();
  expect(getRequests()).toMatchObject([{ route: 'POST /devices/lock-2/commands' }]);
  await deliverUpdate('acked');
  fireEvent.press(screen.getByRole('radio', { name: 'Entrance' }));
  expect(screen.queryByText('Door opened')).toBeNull();
});

test('refers to the front desk for a room without a lock in a hotel without a phone', async () => {
  await renderKeyCard(createGuestStay({ devices: [], hotel: { ...hotel, phone: null } }));
  expect(screen.getByText('This room has no phone lock')).toBeOnTheScreen();
  expect(screen.getByText('Ask at the front desk')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
