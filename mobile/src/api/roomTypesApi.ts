import type { List, RoomType, RoomTypeCreate, RoomTypeUpdate } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const roomTypesApi = {
  listRoomTypes: () => apiClient.get<List<RoomType>>('/room-types'),
  createRoomType: (roomType: RoomTypeCreate) => apiClient.post<RoomType>('/room-types', roomType),
  updateRoomType: (roomTypeId: string, update: RoomTypeUpdate) =>
    apiClient.patch<RoomType>(`/room-types/${roomTypeId}`, update),
  deleteRoomType: (roomTypeId: string) => apiClient.delete(`/room-types/${roomTypeId}`),
};
