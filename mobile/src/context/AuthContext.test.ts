import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { ErrorResponse, failWithNetworkError } from '../../test/FakeApi';
import {
  advanceTime,
  createFakeBackend,
  deliverEvent,
  type FakeBackend,
} from '../../test/fakeBackend';
import { FakeSocket } from '../../test/FakeSocket';
import { createGuestStay, guestUser, SERVER_TIME } from '../../test/records';
import { renderHookWithBackend } from '../../test/renderWithBackend';
import { hotelApi } from '../api/hotelApi';
import { useCheckIn } from '../hooks/useGuestStayMutations';
import { guestStayQuery } from '../queries/guestStayQuery';
import { CACHE_STORAGE_KEY } from '../queries/persistence';
import { queryKeys } from '../queries/queryKeys';
import { useAuth } from './AuthContext';

jest.useFakeTimers();

async function launchApp(backend: FakeBackend) {
  backend.api.setRoute('POST /auth/session', () => ({ token: 'token-2', user: guestUser }));
  const { result, unmount } = await renderHookWithBackend(
    () => ({ ...useAuth(), queryClient: useQueryClient(), checkIn: useCheckIn('stay-1').mutate }),
    backend,
  );
  const signIn = async () => {
    await act(() => result.current.verifyCode({ email: guestUser.email, code: '004271' }));
    await advanceTime(10);
  };
  const getCachedStay = () =>
    result.current.queryClient.getQueryData(guestStayQuery.queryKey)?.stay;
  return { result, unmount, signIn, getCachedStay };
}

function disconnectBackend({ api }: FakeBackend) {
  FakeSocket.isServerReachable = false;
  api.setRoute('GET /me', failWithNetworkError);
  api.setRoute('GET /stay', failWithNetworkError);
}

async function readPersistedState() {
  await advanceTime(100);
  const text = await AsyncStorage.getItem(CACHE_STORAGE_KEY);
  const { queries = [], mutations = [] } = text ? JSON.parse(text).clientState : {};
  return { queryKeys: queries.map((query: any) => query.queryKey).sort(), mutations };
}

test('persists the profile and the stay, but no other query and no mutation', async () => {
  const { queryClient } = (await launchApp(await createFakeBackend())).result.current;
  queryClient.setQueryData(queryKeys.accessEvents, { items: [] });
  queryClient
    .getMutationCache()
    .build(queryClient, {}, { status: 'pending', isPaused: true } as any);
  expect(await readPersistedState()).toEqual({
    queryKeys: [queryKeys.guestStay, queryKeys.profile],
    mutations: [],
  });
});

test('restores the user and the stay on repeated offline launches', async () => {
  const backend = await createFakeBackend();
  (await launchApp(backend)).unmount();
  disconnectBackend(backend);
  for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
    const { result, unmount, getCachedStay } = await launchApp(backend);
    await advanceTime(5000);
    expect(result.current).toMatchObject({ isLoading: false, user: guestUser });
    expect(getCachedStay()?.room.number).toBe('305');
    unmount();
  }
});

test('signs out offline and clears the token and every cache', async () => {
  const backend = await createFakeBackend();
  const { result, getCachedStay } = await launchApp(backend);
  disconnectBackend(backend);
  await act(() => result.current.signOut());
  expect(result.current).toMatchObject({ user: null, hasSessionExpired: false });
  expect(backend.api.getRequests('DELETE /auth/session')).toMatchObject([
    { authorization: 'Bearer token-1' },
  ]);
  expect(await backend.tokenStore.getToken()).toBeNull();
  expect((await readPersistedState()).queryKeys).toEqual([]);
  expect(getCachedStay()).toBeUndefined();
  expect(FakeSocket.latest.active).toBe(false);
});

test.each([
  ['a request', () => deliverEvent('stay:update')],
  ['the socket', () => act(() => FakeSocket.latest.refuseConnection('unauthenticated'))],
])('ends the session when %s is refused as unauthenticated', async (_name, triggerRefusal) => {
  const backend = await createFakeBackend();
  const { result } = await launchApp(backend);
  backend.api.setRoute('GET /stay', () => new ErrorResponse('unauthenticated'));
  triggerRefusal();
  expect((await readPersistedState()).queryKeys).toEqual([]);
  expect(result.current).toMatchObject({ user: null, hasSessionExpired: true });
  expect(await backend.tokenStore.getToken()).toBeNull();
});

test("keeps a new session at a delayed 401 for the previous session's request", async () => {
  const backend = await createFakeBackend();
  const { result, signIn } = await launchApp(backend);
  backend.api.setRoute(
    'GET /hotel',
    () => new Promise((resolve) => setTimeout(resolve, 1000, new ErrorResponse('unauthenticated'))),
  );
  const delayedError = hotelApi.getHotel().catch((error) => error);
  await act(() => result.current.signOut());
  await signIn();
  await advanceTime(1000);
  expect(await delayedError).toMatchObject({ reason: 'unauthenticated' });
  expect(result.current.token).toBe('token-2');
});

test('signs in although every call of the token store throws (case B5)', async () => {
  const backend = await createFakeBackend();
  const throwError = () => {
    throw new Error('keychain unavailable');
  };
  const { result, signIn, getCachedStay } = await launchApp({
    ...backend,
    tokenStore: { getToken: throwError, setToken: throwError, deleteToken: throwError },
  });
  expect(result.current).toMatchObject({ isLoading: false, user: null });
  await signIn();
  expect(result.current.user).toEqual(guestUser);
  expect(getCachedStay()?.room.number).toBe('305');
});

test('discards the cached stay of a session whose token was lost', async () => {
  const backend = await createFakeBackend();
  (await launchApp(backend)).unmount();
  await backend.tokenStore.deleteToken();
  disconnectBackend(backend);
  const { signIn, getCachedStay } = await launchApp(backend);
  await signIn();
  expect(getCachedStay()).toBeUndefined();
});

test('does not cache a check-in response that arrives after the sign-out', async () => {
  const backend = await createFakeBackend({ stay: null });
  const { result, getCachedStay } = await launchApp(backend);
  const response = { stay: createGuestStay(), server_time: SERVER_TIME };
  backend.api.setRoute(
    'POST /stays/:id/checkin',
    () => new Promise((resolve) => setTimeout(resolve, 1000, response)),
  );
  act(() =>
    result.current.checkIn({
      booking_code: 'ABCD2345',
      surname: 'Test',
      guests: 1,
      terms_accepted: true,
    }),
  );
  await advanceTime(10);
  await act(() => result.current.signOut());
  await advanceTime(1000);
  expect(backend.api.getRequests('POST /stays/:id/checkin')).toHaveLength(1);
  expect(getCachedStay()).toBeUndefined();
  expect((await readPersistedState()).queryKeys).toEqual([]);
});
