import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren } from 'react';
import { setApiUrl } from '../api/apiClient';
import type { TokenStore } from '../api/TokenStore';
import { useGuestStayRefresh } from '../hooks/useGuestStay';
import { persistOptions, restoreServerClock } from '../queries/persistence';
import { createQueryClient } from '../queries/queryClient';
import { configureNetworkMonitor } from '../realtime/networkMonitor';
import { AuthProvider } from './AuthContext';
import { ConnectionProvider } from './ConnectionContext';

interface DataProviderProps {
  /** Read on mount only. */
  apiUrl: string;
  tokenStore: TokenStore;
}

/** Provides the query client, `useAuth` and `useConnection`. */
export function DataProvider({
  apiUrl,
  tokenStore,
  children,
}: PropsWithChildren<DataProviderProps>) {
  // The effects of descendants send requests, and they run before an effect of this component.
  const [{ baseUrl, queryClient }] = useState(() => initializeClients(apiUrl));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => restoreServerClock(queryClient)}
    >
      <AuthProvider tokenStore={tokenStore}>
        <GuestStayRefresher />
        <ConnectionProvider apiUrl={baseUrl}>{children}</ConnectionProvider>
      </AuthProvider>
    </PersistQueryClientProvider>
  );
}

function initializeClients(apiUrl: string) {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  setApiUrl(baseUrl);
  configureNetworkMonitor(baseUrl);
  return { baseUrl, queryClient: createQueryClient() };
}

function GuestStayRefresher() {
  useGuestStayRefresh();
  return null;
}
