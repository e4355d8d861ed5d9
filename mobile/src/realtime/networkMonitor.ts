import NetInfo from '@react-native-community/netinfo';
import { SECOND_MS } from '@stayfob/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Points netinfo at the API, and connects react-query to netinfo and AppState. Call it before any
 * netinfo subscription: `NetInfo.configure` removes existing listeners.
 */
export function configureNetworkMonitor(apiUrl: string): void {
  NetInfo.configure({
    // The default and the native probes use hosts that some networks block.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    reachabilityShortTimeout: 3 * SECOND_MS,
    reachabilityRequestTimeout: 8 * SECOND_MS,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((network) => setOnline(network.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
