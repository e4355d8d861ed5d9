import type { ProfileUpdate, User } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const profileApi = {
  getProfile: () => apiClient.get<User>('/me'),
  updateProfile: (update: ProfileUpdate) => apiClient.patch<User>('/me', update),
  deleteAccount: () => apiClient.delete('/me'),
};
