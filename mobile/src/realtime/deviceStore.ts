import type { DeviceStateEvent, DeviceSummary } from '@stayfob/contracts';

type DeviceStatus = Pick<DeviceSummary, 'online' | 'state' | 'state_version'>;

/**
 * The newest known status of each device, merged from responses and `device:state` events. It is
 * separate from the query cache so that an event notifies the subscribers of one device only.
 */
class DeviceStore {
  private readonly statuses = new Map<string, DeviceStatus>();
  private readonly listeners = new Map<string, Set<() => void>>();
  private readonly lastEventIndexes = new Map<string, number>();
  private eventCount = 0;

  getStatus(deviceId: string): DeviceStatus | undefined {
    return this.statuses.get(deviceId);
  }

  subscribe(deviceId: string, listener: () => void): () => void {
    const deviceListeners = this.listeners.get(deviceId) ?? new Set();
    this.listeners.set(deviceId, deviceListeners.add(listener));
    return () => deviceListeners.delete(listener);
  }

  applyEvent(event: DeviceStateEvent): void {
    this.lastEventIndexes.set(event.device_id, this.eventCount++);
    this.mergeStatus(event.device_id, event);
  }

  /** Calls `sendRequest` and merges the devices in its response. */
  async trackRequest<Body>(
    sendRequest: () => Promise<Body>,
    selectDevices: (body: Body) => DeviceSummary[],
  ): Promise<Body> {
    const firstEventIndex = this.eventCount;
    const body = await sendRequest();
    for (const device of selectDevices(body)) {
      // `online` has no version, so an event received during the request takes precedence.
      const hasNewerEvent = (this.lastEventIndexes.get(device.id) ?? -1) >= firstEventIndex;
      const { online } = (hasNewerEvent && this.statuses.get(device.id)) || device;
      this.mergeStatus(device.id, { ...device, online });
    }
    return body;
  }

  clear(): void {
    this.statuses.clear();
    this.lastEventIndexes.clear();
  }

  private mergeStatus(deviceId: string, received: DeviceStatus): void {
    const stored = this.statuses.get(deviceId);
    const { state, state_version } =
      stored && stored.state_version >= received.state_version ? stored : received;
    if (stored?.online === received.online && stored.state_version === state_version) return;
    this.statuses.set(deviceId, { online: received.online, state, state_version });
    this.listeners.get(deviceId)?.forEach((listener) => listener());
  }
}

export const deviceStore = new DeviceStore();
