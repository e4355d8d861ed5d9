import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { GuestStay, User } from '@stayfob/contracts';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { TokenStore } from '../src/api/TokenStore';
import { deviceStore } from '../src/realtime/deviceStore';
import { FakeApi } from './FakeApi';
import { FakeSocket } from './FakeSocket';
import { createGuestStay, guestUser, SERVER_TIME } from './records';

export const API_URL = 'https://api.example.test';

export function createMemoryTokenStore(token: string | null): TokenStore {
  const storeToken = (newToken: string | null = null) => {
    token = newToken;
    return Promise.resolve();
  };
  return { getToken: () => Promise.resolve(token), setToken: storeToken, deleteToken: storeToken };
}

/** Resets the app's storage and serves a signed-in user. Assign `records.stay` to change the stay. */
export async function createFakeBackend(overrides: { user?: User; stay?: GuestStay | null } = {}) {
  await AsyncStorage.clear();
  deviceStore.clear();
  FakeSocket.isServerReachable = true;
  const records = { user: guestUser, stay: createGuestStay(), clockOffsetMs: 0, ...overrides };
  const startTime = performance.now();
  const getServerTime = () =>
    new Date(
      Date.parse(SERVER_TIME) + performance.now() - startTime + records.clockOffsetMs,
    ).toISOString();
  const api = new FakeApi({
    'GET /me': () => records.user,
    'GET /stay': () => ({ stay: records.stay, server_time: getServerTime() }),
  });
  return { api, records, getServerTime, tokenStore: createMemoryTokenStore('token-1') };
}

export type FakeBackend = Awaited<ReturnType<typeof createFakeBackend>>;

/** Advances jest's fake timers, rendering after each step so that effects can start new timers. */
export async function advanceTime(durationMs = 0) {
  const stepCount = 10;
  for (let index = 0; index < stepCount; index++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

export function deliverEvent(eventName: string, payload?: unknown) {
  act(() => FakeSocket.latest.deliverEvent(eventName, payload));
}

export function setAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([eventName, listener]) => eventName === 'change' && listener(status)));
}

export function setNetworkState(state: {
  type: string;
  isConnected: boolean;
  isInternetReachable: boolean;
}) {
  const { calls } = jest.mocked(NetInfo.addEventListener).mock;
  act(() => calls.forEach(([listener]) => listener(state as any)));
}
