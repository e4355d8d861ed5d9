import type { DeviceSummary, GuestStay, GuestStayResponse } from '@stayfob/contracts';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { guestStayApi } from '../api/guestStayApi';
import { deviceStore } from '../realtime/deviceStore';
import { serverClock } from '../utils/serverClock';
import { queryKeys } from './queryKeys';

function selectDevices({ stay }: GuestStayResponse): DeviceSummary[] {
  return stay ? [...stay.devices, ...stay.areas.map((area) => area.device)] : [];
}

/** Calls `sendRequest` and applies its response to the device store and the server clock. */
export async function loadGuestStay(sendRequest: () => Promise<GuestStayResponse>) {
  const response = await deviceStore.trackRequest(sendRequest, selectDevices);
  serverClock.synchronize(response.server_time);
  return response;
}

export const guestStayQuery = queryOptions({
  queryKey: queryKeys.guestStay,
  queryFn: ({ signal }) => loadGuestStay(() => guestStayApi.getStay({ signal })),
});

/** Stores the result of a check-in or check-out. An earlier request in flight would overwrite it. */
export async function storeGuestStay(queryClient: QueryClient, stay: GuestStay | null) {
  await queryClient.cancelQueries({ queryKey: guestStayQuery.queryKey });
  queryClient.setQueryData(guestStayQuery.queryKey, {
    stay,
    server_time: new Date(serverClock.getTime()).toISOString(),
  });
}
