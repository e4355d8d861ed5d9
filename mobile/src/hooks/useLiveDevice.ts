import type { DeviceSummary } from '@stayfob/contracts';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { deviceStore } from '../realtime/deviceStore';

/**
 * Returns `device` with its newest `online` and `state`. Query data holds only the values at the
 * time of the fetch, so each tile calls this hook, and a `device:state` event re-renders that tile.
 */
export function useLiveDevice<Device extends DeviceSummary>(device: Device): Device {
  const subscribe = useCallback(
    (listener: () => void) => deviceStore.subscribe(device.id, listener),
    [device.id],
  );
  const status = useSyncExternalStore(subscribe, () => deviceStore.getStatus(device.id));
  return useMemo(() => ({ ...device, ...status }), [device, status]);
}
