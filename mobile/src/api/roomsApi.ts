import type { List, Room, RoomCreate, RoomUpdate } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const roomsApi = {
  listRooms: () => apiClient.get<List<Room>>('/rooms'),
  getRoom: (roomId: string) => apiClient.get<Room>(`/rooms/${roomId}`),
  createRoom: (room: RoomCreate) => apiClient.post<Room>('/rooms', room),
  updateRoom: (roomId: string, update: RoomUpdate) =>
    apiClient.patch<Room>(`/rooms/${roomId}`, update),
  deleteRoom: (roomId: string) => apiClient.delete(`/rooms/${roomId}`),
};
