import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../queries/queryClient';
import { queryKeys } from '../queries/queryKeys';

export function useStayMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  { isErrorHandled = true } = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { isErrorHandled },
    onSuccess: () => refreshQueries(queryClient, { queryKey: queryKeys.stays }),
  });
}
