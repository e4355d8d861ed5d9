import type { CheckInRequest, ClaimRequest, GuestStay } from '@stayfob/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { guestStayApi } from '../api/guestStayApi';
import { staysApi } from '../api/staysApi';
import { loadGuestStay, storeGuestStay } from '../queries/guestStayQuery';
import { profileQuery } from '../queries/profileQuery';
import { queryKeys } from '../queries/queryKeys';
import { serverClock } from '../utils/serverClock';

export function useClaimBooking() {
  return useMutation({
    mutationFn: (request: ClaimRequest) => guestStayApi.claimBooking(request),
    onSuccess: (booking) => serverClock.synchronize(booking.server_time),
    meta: { isErrorHandled: true },
  });
}

/** `mutationFn` resolves to the guest's stay after the change. */
function useStayTransition<Request>(mutationFn: (request: Request) => Promise<GuestStay | null>) {
  const queryClient = useQueryClient();
  const getUserId = () => queryClient.getQueryData(profileQuery.queryKey)?.id;
  return useMutation({
    mutationFn,
    onMutate: getUserId,
    onSuccess: async (stay, _request, userId) => {
      // A response that arrives after a sign-out must not be cached for the next user.
      if (userId === getUserId()) await storeGuestStay(queryClient, stay);
    },
    // A failed request may have taken effect, or may have been made first on another phone.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.guestStay }),
    meta: { isErrorHandled: true },
  });
}

export function useCheckIn(stayId: string) {
  return useStayTransition(async (request: CheckInRequest) => {
    const { stay } = await loadGuestStay(() => guestStayApi.checkIn(stayId, request));
    return stay;
  });
}

export function useCheckOut() {
  return useStayTransition(async (stayId: string) => {
    await staysApi.checkOutStay(stayId);
    return null;
  });
}
