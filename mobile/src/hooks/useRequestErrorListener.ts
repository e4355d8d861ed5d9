import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hasReason } from '../api/ApiError';
import { useConnection } from '../context/ConnectionContext';

/**
 * Calls `onError` for each failed mutation or refetch that needs a toast. A query or mutation opts
 * out with `meta: { isErrorHandled: true }`.
 */
export function useRequestErrorListener(onError: (error: unknown) => void): void {
  const queryClient = useQueryClient();
  const { isConnected } = useConnection();

  const reportError = useEffectEvent((error: unknown, source: 'query' | 'mutation') => {
    // Sign-in explains an ended session, the banner a lost connection, and a screen its deleted record.
    const isExplained =
      hasReason(error, 'unauthenticated') ||
      (source === 'query' && (!isConnected || hasReason(error, 'not_found')));
    if (!isExplained) onError(error);
  });

  useEffect(() => {
    const reportedDataCounts = new WeakMap<object, number>();
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      // A screen without data shows the error and Retry instead.
      if (event.query.state.data === undefined || event.query.meta?.isErrorHandled) return;
      // Consecutive failures of one query are reported once.
      if (reportedDataCounts.get(event.query) === event.query.state.dataUpdateCount) return;
      reportedDataCounts.set(event.query, event.query.state.dataUpdateCount);
      reportError(event.action.error, 'query');
    });
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (!event.mutation.meta?.isErrorHandled) reportError(event.action.error, 'mutation');
    });
    return () => {
      unsubscribeFromQueries();
      unsubscribeFromMutations();
    };
  }, [queryClient]);
}
