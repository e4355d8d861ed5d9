import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../queries/queryClient';
import { queryKeys } from '../queries/queryKeys';
import { createStayQuery } from '../queries/staffQueries';

const AFFECTED_QUERY_KEYS = [queryKeys.stays, queryKeys.rooms, queryKeys.dashboard];

/**
 * A write to the stay `stayId`, or without it the creation of a stay. It refetches without waiting
 * for `stay:update`, which is throttled, and is pending until that stay, but no list, has reloaded.
 */
export function useStayMutation<Variables, Result>(
  stayId: string | undefined,
  mutationFn: (variables: Variables) => Promise<Result>,
  { isErrorHandled = true } = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { isErrorHandled },
    onSuccess: async () => {
      for (const queryKey of AFFECTED_QUERY_KEYS) void refreshQueries(queryClient, { queryKey });
      if (stayId) await queryClient.prefetchQuery(createStayQuery(stayId));
    },
  });
}
