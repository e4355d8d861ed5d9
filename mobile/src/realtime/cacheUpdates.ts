import { SECOND_MS, type DeviceStateEvent } from '@stayfob/contracts';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { profileQuery } from '../queries/profileQuery';
import { refreshQueries } from '../queries/queryClient';
import { PROPERTY_RESOURCES, queryKeys, type ResourceName } from '../queries/queryKeys';
import type { AppSocket } from './appSocket';
import { deviceStore } from './deviceStore';

/** Staff receive every event of their hotel, so each resource refetches at most this often. */
const STAFF_THROTTLE_MS = 2 * SECOND_MS;

const RESOURCES_BY_EVENT = [
  ['stay:update', ['guestStay', 'stays', 'rooms', 'dashboard']],
  ['hotel:update', PROPERTY_RESOURCES],
  ['command:update', ['accessEvents', 'dashboard']],
  ['access:denied', ['accessEvents']],
] as const;

/** Keeps the caches consistent with the server. Returns a function that unsubscribes. */
export function subscribeToCacheUpdates(socket: AppSocket, queryClient: QueryClient): () => void {
  const throttleTimers = new Map<ResourceName, ReturnType<typeof setTimeout>>();
  const deferredResources = new Set<ResourceName>();
  let hasConnected = false;

  function refreshResource(resource: ResourceName) {
    if (throttleTimers.has(resource)) {
      deferredResources.add(resource);
      return;
    }
    const isStaff = queryClient.getQueryData(profileQuery.queryKey)?.role === 'staff';
    // Under continuous events, cancelling would prevent a slow request from ever completing.
    void refreshQueries(
      queryClient,
      { queryKey: queryKeys[resource] },
      { cancelRefetch: !isStaff },
    );
    if (!isStaff) return;
    const timer = setTimeout(() => {
      throttleTimers.delete(resource);
      if (deferredResources.delete(resource)) refreshResource(resource);
    }, STAFF_THROTTLE_MS);
    throttleTimers.set(resource, timer);
  }

  // Events sent before the handshake are lost. The first connection lets the launch requests
  // complete, so that the first screen does not wait for a second round trip.
  function handleConnect() {
    void refreshQueries(queryClient, {}, { cancelRefetch: hasConnected });
    hasConnected = true;
  }

  function handleDeviceState(event: DeviceStateEvent) {
    const hasOnlineChanged = deviceStore.getStatus(event.device_id)?.online !== event.online;
    deviceStore.applyEvent(event);
    if (!hasOnlineChanged) return;
    refreshResource('devices');
    refreshResource('areas');
    refreshResource('dashboard');
  }

  socket.on('connect', handleConnect);
  socket.on('device:state', handleDeviceState);
  const eventSubscriptions = RESOURCES_BY_EVENT.map(([eventName, resources]) => {
    const listener = () => resources.forEach(refreshResource);
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  });
  // Unlike `refetchOnWindowFocus`, this replaces a request that stalled in the background.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) void refreshQueries(queryClient);
  });

  return () => {
    socket.off('connect', handleConnect);
    socket.off('device:state', handleDeviceState);
    eventSubscriptions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFromFocus();
    throttleTimers.forEach((timer) => clearTimeout(timer));
  };
}
