import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type QueryClient, type QueryState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { deviceStore } from '../realtime/deviceStore';
import { serverClock } from '../utils/serverClock';
import { guestStayQuery } from './guestStayQuery';
import { queryKeys } from './queryKeys';

export const PERSISTED_QUERY_KEYS = [queryKeys.profile, queryKeys.guestStay];
export const CACHE_STORAGE_KEY = 'stayfob.cache';

/** Increment when the shape of `User` or `GuestStayResponse` changes incompatibly. */
const CACHE_VERSION = '1';

/** Restored data is displayed even if its last refetch failed, and is always refetched. */
const RESTORED_QUERY_STATE: Partial<QueryState> = {
  status: 'success',
  error: null,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  isInvalidated: true,
};

function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, ...RESTORED_QUERY_STATE },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: CACHE_STORAGE_KEY,
  serialize: serializeClient,
  // A delayed write is lost when the app closes directly after a check-in or check-out.
  throttleTime: 0,
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  buster: CACHE_VERSION,
  // The cache lasts as long as the session. A finite age would depend on the phone's clock.
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined &&
      PERSISTED_QUERY_KEYS.some((queryKey) => partialMatchKey(query.queryKey, queryKey)),
  },
};

export function restoreServerClock(queryClient: QueryClient): void {
  const state = queryClient.getQueryState(guestStayQuery.queryKey);
  if (state?.data) serverClock.restore(state.data.server_time, state.dataUpdatedAt);
}

/** Clears the in-memory caches synchronously, then the persisted one. */
export async function clearCaches(queryClient: QueryClient): Promise<void> {
  queryClient.clear();
  deviceStore.clear();
  await persister.removeClient();
}
