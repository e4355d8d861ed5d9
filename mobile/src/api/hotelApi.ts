import type { Hotel, HotelUpdate } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const hotelApi = {
  getHotel: () => apiClient.get<Hotel>('/hotel'),
  updateHotel: (update: HotelUpdate) => apiClient.patch<Hotel>('/hotel', update),
};
