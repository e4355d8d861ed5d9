import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import {
  SECOND_MS,
  type AppClientEvents,
  type AppServerEvents,
  type Reason,
} from '@stayfob/contracts';
import { focusManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<AppServerEvents, AppClientEvents>;

const MIN_RECONNECT_DELAY_MS = 0.5 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 5 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

export function createAppSocket(apiUrl: string, token: string): AppSocket {
  // socket.io-client reads the path of a URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  return io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}

/** Exponential backoff with jitter, so that a hotel's phones do not all reconnect at once. */
function getReconnectDelay(attemptCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** attemptCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random());
}

/** Connects `socket` and keeps it connected. Returns a function that closes it. */
export function maintainConnection(socket: AppSocket, onUnauthenticated: () => void): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;
  let previousNetwork: NetInfoState | undefined;

  function restartConnection() {
    clearTimeout(reconnectTimer);
    socket.disconnect().connect();
  }

  // socket.io-client does not reconnect after a server-side disconnect or a middleware error.
  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(restartConnection, getReconnectDelay(attemptCount++));
  }

  function handleConnect() {
    attemptCount = 0;
  }

  function handleDisconnect(reason: Socket.DisconnectReason) {
    if (reason === 'io server disconnect') scheduleReconnect();
  }

  function handleConnectError(error: Error) {
    if (error.message === ('unauthenticated' satisfies Reason)) onUnauthenticated();
    else if (!socket.active) scheduleReconnect();
  }

  // netinfo only triggers connection attempts. It never disables a control, since it can be wrong.
  function handleNetworkChange(network: NetInfoState) {
    const previous = previousNetwork ?? network;
    previousNetwork = network;
    // A socket on a lost interface reports `connected` until its ping timeout.
    const hasInterfaceChanged =
      network.isConnected !== previous.isConnected || network.type !== previous.type;
    const hasRecovered = network.isInternetReachable && previous.isInternetReachable === false;
    if (hasInterfaceChanged || (hasRecovered && !socket.connected)) restartConnection();
  }

  socket.on('connect', handleConnect);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleConnectError);
  socket.connect();
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && !socket.connected) restartConnection();
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearTimeout(reconnectTimer);
    socket.off('connect', handleConnect);
    socket.off('disconnect', handleDisconnect);
    socket.off('connect_error', handleConnectError);
    socket.disconnect();
  };
}
