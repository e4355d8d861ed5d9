import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasReason } from '../api/ApiError';

/** Returns whether netinfo's `/health` probe fails. A mutation that contradicts it repeats it. */
export function useServerUnreachable(): boolean {
  const queryClient = useQueryClient();
  const network = useNetInfo();
  const isUnreachable = network.isConnected === false || network.isInternetReachable === false;

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated') return;
        const isContradicted = isUnreachable
          ? event.action.type === 'success'
          : event.action.type === 'error' && hasReason(event.action.error, 'network');
        if (isContradicted) void NetInfo.refresh();
      }),
    [queryClient, isUnreachable],
  );

  return isUnreachable;
}
