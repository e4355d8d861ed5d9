import type { Area, AreaCreate, AreaUpdate, List } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const areasApi = {
  listAreas: () => apiClient.get<List<Area>>('/areas'),
  getArea: (areaId: string) => apiClient.get<Area>(`/areas/${areaId}`),
  createArea: (area: AreaCreate) => apiClient.post<Area>('/areas', area),
  updateArea: (areaId: string, update: AreaUpdate) =>
    apiClient.patch<Area>(`/areas/${areaId}`, update),
  deleteArea: (areaId: string) => apiClient.delete(`/areas/${areaId}`),
};
