import type { Device, DeviceCreate, DeviceQuery, DeviceUpdate, List } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const devicesApi = {
  listDevices: (query: DeviceQuery) => apiClient.get<List<Device>>('/devices', query),
  createDevice: (device: DeviceCreate) => apiClient.post<Device>('/devices', device),
  updateDevice: (deviceId: string, update: DeviceUpdate) =>
    apiClient.patch<Device>(`/devices/${deviceId}`, update),
  deleteDevice: (deviceId: string) => apiClient.delete(`/devices/${deviceId}`),
};
