import { SECOND_MS } from '@stayfob/contracts';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { PERSISTED_QUERY_KEYS } from './persistence';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: RequestMeta;
    mutationMeta: RequestMeta;
  }
}

interface RequestMeta extends Record<string, unknown> {
  /** Suppresses the error toast, for a caller that displays the error itself. */
  isErrorHandled?: boolean;
}

/** Events keep queries current; this only limits refetches when a screen mounts. */
const STALE_TIME_MS = 30 * SECOND_MS;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // In the default mode an offline query is paused, and its screen never offers Retry.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // subscribeToCacheUpdates refetches on focus.
        refetchOnWindowFocus: false,
        refetchOnReconnect: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && error instanceof ApiError && !error.isRefusal,
      },
      // In the default mode an offline mutation is queued and sent on reconnect.
      mutations: { networkMode: 'always', retry: 0 },
    },
  });
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  return queryClient;
}

/**
 * Invalidates the matching queries so that their data comes from a request sent after this call.
 * `invalidateQueries` alone reuses an initial request in flight, whose response may be outdated.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters = {},
  { cancelRefetch = true } = {},
): Promise<void> {
  const reusedQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => !cancelRefetch || query.state.data === undefined);
  await queryClient.invalidateQueries(filters, { cancelRefetch });
  await queryClient.invalidateQueries({ predicate: (query) => reusedQueries.includes(query) });
}
