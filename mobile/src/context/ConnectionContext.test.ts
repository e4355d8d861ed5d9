import { useNetInfo } from '@react-native-community/netinfo';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import {
  advanceTime,
  createFakeBackend,
  deliverEvent,
  setAppState,
  setNetworkState,
} from '../../test/fakeBackend';
import { FakeSocket } from '../../test/FakeSocket';
import { staffUser } from '../../test/records';
import { renderHookWithBackend } from '../../test/renderWithBackend';
import { guestStayQuery } from '../queries/guestStayQuery';
import { roomsQuery } from '../queries/staffQueries';
import { useConnection } from './ConnectionContext';

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };
const UNREACHABLE_WIFI = { ...WIFI, isInternetReachable: false };

jest.useFakeTimers();
beforeEach(() => jest.mocked(useNetInfo).mockReturnValue(WIFI as any));

async function launchApp() {
  const backend = await createFakeBackend();
  const { result } = await renderHookWithBackend(
    () => ({ ...useConnection(), queryClient: useQueryClient() }),
    backend,
  );
  setNetworkState(WIFI);
  const getCachedStay = () =>
    result.current.queryClient.getQueryData(guestStayQuery.queryKey)?.stay;
  return { ...backend, result, getCachedStay, socket: FakeSocket.latest };
}

test('disables controls at once, shows the banner within 2 s and refetches on reconnect', async () => {
  const { result, socket, records, getCachedStay } = await launchApp();
  act(() => void socket.disconnect('transport close'));
  expect(result.current).toMatchObject({ isConnected: false, isOffline: false });
  await advanceTime(2000);
  expect(result.current.isOffline).toBe(true);

  records.stay = null;
  socket.connect();
  await advanceTime(10);
  expect(result.current).toMatchObject({ isConnected: true, isOffline: false });
  expect(getCachedStay()).toBeNull();
});

test('reconnects after a server-side disconnect and after a middleware error', async () => {
  const { result, socket } = await launchApp();
  FakeSocket.isServerReachable = false;
  act(() => void socket.disconnect('io server disconnect'));
  await advanceTime(750);
  expect(socket.attemptCount).toBe(2);

  FakeSocket.isServerReachable = true;
  socket.refuseConnection('unavailable');
  await advanceTime(1500);
  expect(result.current.isConnected).toBe(true);
});

test('stays connected while netinfo reports the internet as unreachable (case A9)', async () => {
  jest.mocked(useNetInfo).mockReturnValue(UNREACHABLE_WIFI as any);
  const { result, socket } = await launchApp();
  setNetworkState(UNREACHABLE_WIFI);
  await advanceTime(5000);
  expect(result.current).toMatchObject({ isConnected: true, isOffline: false });
  expect(socket.attemptCount).toBe(1);
});

test('drops the socket when the network interface is lost, and reconnects when it returns', async () => {
  const { result } = await launchApp();
  FakeSocket.isServerReachable = false;
  setNetworkState({ type: 'none', isConnected: false, isInternetReachable: false });
  await advanceTime(10);
  expect(result.current.isConnected).toBe(false);

  FakeSocket.isServerReachable = true;
  setNetworkState(WIFI);
  await advanceTime(10);
  expect(result.current.isConnected).toBe(true);
});

test('reports an unreachable server while signed out', async () => {
  jest.mocked(useNetInfo).mockReturnValue(UNREACHABLE_WIFI as any);
  const backend = await createFakeBackend();
  await backend.tokenStore.deleteToken();
  const { result } = await renderHookWithBackend(useConnection, backend);
  await advanceTime(2000);
  expect(result.current.isOffline).toBe(true);
});

test('refetches on foreground despite a dead socket and a stalled request (case A5)', async () => {
  const { api, getServerTime, getCachedStay } = await launchApp();
  api.setRoute('GET /stay', () => new Promise(() => undefined));
  deliverEvent('stay:update');
  setAppState('background');
  await advanceTime(1000);
  api.setRoute('GET /stay', () => ({ stay: null, server_time: getServerTime() }));
  expect(getCachedStay()).not.toBeNull();

  setAppState('active');
  await advanceTime(10);
  expect(getCachedStay()).toBeNull();
});

test('connects on foreground without waiting for the backoff', async () => {
  const { result, socket } = await launchApp();
  setAppState('background');
  act(() => void socket.disconnect('transport close'));
  setAppState('active');
  await advanceTime(10);
  expect(result.current.isConnected).toBe(true);
});

test("refetches the stay at the gym's closing time on the server's clock", async () => {
  const { api } = await launchApp();
  const launchRequestCount = api.getRequests('GET /stay').length;
  jest.setSystemTime(new Date('2031-01-01'));
  await advanceTime(2 * 3_600_000 - 1000);
  expect(api.getRequests('GET /stay')).toHaveLength(launchRequestCount);
  await advanceTime(2000);
  expect(api.getRequests('GET /stay')).toHaveLength(launchRequestCount + 1);
});

test('answers a burst of staff events with one immediate and one trailing refetch', async () => {
  const backend = await createFakeBackend({ user: staffUser });
  backend.api.setRoute('GET /rooms', () => ({ items: [] }));
  await renderHookWithBackend(() => useQuery(roomsQuery), backend);
  const launchRequestCount = backend.api.getRequests('GET /rooms').length;
  for (let index = 0; index < 20; index++) {
    deliverEvent('stay:update');
    await advanceTime(10);
  }
  expect(backend.api.getRequests('GET /rooms')).toHaveLength(launchRequestCount + 1);
  await advanceTime(10_000);
  expect(backend.api.getRequests('GET /rooms')).toHaveLength(launchRequestCount + 2);
});
