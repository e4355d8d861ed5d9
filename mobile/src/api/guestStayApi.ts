import type { Booking, CheckInRequest, ClaimRequest, GuestStayResponse } from '@stayfob/contracts';
import { apiClient, type RequestOptions } from './apiClient';

/** A guest checks out with `staysApi.checkOutStay`. */
export const guestStayApi = {
  getStay: (options?: RequestOptions) =>
    apiClient.get<GuestStayResponse>('/stay', undefined, options),
  claimBooking: (request: ClaimRequest) => apiClient.post<Booking>('/stays/claim', request),
  checkIn: (stayId: string, request: CheckInRequest) =>
    apiClient.post<GuestStayResponse>(`/stays/${stayId}/checkin`, request),
};
