import type {
  AccessCheck,
  AreaGrant,
  GrantUpdate,
  Instant,
  Page,
  Stay,
  StayCreate,
  StayQueryInput,
  StayUpdate,
} from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const staysApi = {
  listStays: (query: StayQueryInput) => apiClient.get<Page<Stay>>('/stays', query),
  getStay: (stayId: string) => apiClient.get<Stay>(`/stays/${stayId}`),
  createStay: (stay: StayCreate) => apiClient.post<Stay>('/stays', stay),
  updateStay: (stayId: string, update: StayUpdate) =>
    apiClient.patch<Stay>(`/stays/${stayId}`, update),
  cancelStay: (stayId: string) => apiClient.post<Stay>(`/stays/${stayId}/cancel`),
  checkOutStay: (stayId: string) => apiClient.post<Stay>(`/stays/${stayId}/checkout`),
  setGrant: (stayId: string, areaId: string, grant: GrantUpdate) =>
    apiClient.put<AreaGrant>(`/stays/${stayId}/grants/${areaId}`, grant),
  revokeGrant: (stayId: string, areaId: string) =>
    apiClient.delete(`/stays/${stayId}/grants/${areaId}`),
  checkAccess: (stayId: string, at?: Instant) =>
    apiClient.get<AccessCheck>(`/stays/${stayId}/access`, { at }),
  deleteSessions: (stayId: string) => apiClient.delete(`/stays/${stayId}/sessions`),
};
