import { SECOND_MS } from '@stayfob/contracts';
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useServerUnreachable } from '../hooks/useServerUnreachable';
import { createAppSocket, maintainConnection, type AppSocket } from '../realtime/appSocket';
import { subscribeToCacheUpdates } from '../realtime/cacheUpdates';
import { useAuth } from './AuthContext';
import { useRequiredContext } from './useRequiredContext';

const OFFLINE_BANNER_DELAY_MS = 1.5 * SECOND_MS;

interface ConnectionContextValue {
  /** True while the socket is connected. Controls are enabled only then. */
  isConnected: boolean;
  /** Whether to show the offline banner. While signed out, it follows the `/health` probe. */
  isOffline: boolean;
  socket: AppSocket | null;
}

const ConnectionContext = createContext<ConnectionContextValue | null>(null);

export function ConnectionProvider({ apiUrl, children }: PropsWithChildren<{ apiUrl: string }>) {
  const queryClient = useQueryClient();
  const { token, expireSession } = useAuth();
  const socket = useMemo(() => (token ? createAppSocket(apiUrl, token) : null), [apiUrl, token]);

  useEffect(() => {
    if (!socket) return;
    const unsubscribe = subscribeToCacheUpdates(socket, queryClient);
    const closeConnection = maintainConnection(socket, expireSession);
    return () => {
      unsubscribe();
      closeConnection();
    };
  }, [socket, queryClient, expireSession]);

  const isConnected = useSocketConnected(socket);
  const isUnreachable = useServerUnreachable();
  const isOffline = useDelayedFlag(socket ? !isConnected : isUnreachable, OFFLINE_BANNER_DELAY_MS);
  const value = useMemo(
    () => ({ isConnected, isOffline, socket }),
    [isConnected, isOffline, socket],
  );

  return <ConnectionContext value={value}>{children}</ConnectionContext>;
}

export function useConnection(): ConnectionContextValue {
  return useRequiredContext(ConnectionContext, 'ConnectionProvider');
}

function useSocketConnected(socket: AppSocket | null): boolean {
  const subscribe = useCallback(
    (listener: () => void) => {
      socket?.on('connect', listener).on('disconnect', listener);
      return () => socket?.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket?.connected ?? false);
}
