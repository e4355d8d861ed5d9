import type { SessionRequest, SessionResponse, SignInCodeRequest } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const authApi = {
  requestCode: (request: SignInCodeRequest) => apiClient.post('/auth/code', request),
  createSession: (request: SessionRequest) =>
    apiClient.post<SessionResponse>('/auth/session', request),
  deleteSession: () => apiClient.delete('/auth/session'),
  deleteOtherSessions: () => apiClient.delete('/auth/other-sessions'),
};
