import { SECOND_MS, type GuestStayResponse } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuth } from '../context/AuthContext';
import { guestStayQuery } from '../queries/guestStayQuery';
import { serverClock } from '../utils/serverClock';
import { getNextTransitionTime } from '../utils/stayTransitions';

/** Bounds the refetch rate when `server_time` is just before a transition. */
const TRANSITION_MARGIN_MS = 200;
/** A request can fail while the socket stays connected, and then no reconnect repeats it. */
const ERROR_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

const selectStay = (response: GuestStayResponse) => response.stay;

/** The query of the checked-in stay. `data` is null without one, and undefined until loaded. */
export function useGuestStay() {
  return useQuery({ ...guestStayQuery, select: selectStay });
}

/**
 * Loads the stay in parallel with the profile, and refetches it at the next opening, closing, end of
 * access or hotel midnight. Mounted once, by `DataProvider`.
 */
export function useGuestStayRefresh(): void {
  const { token, user } = useAuth();
  const { data, dataUpdatedAt, refetch } = useQuery({
    ...guestStayQuery,
    enabled: token !== null && user?.role !== 'staff',
    refetchInterval: (query) => query.state.status === 'error' && ERROR_REFETCH_INTERVAL_MS,
  });
  useEffect(() => {
    const transitionTime = token && data ? getNextTransitionTime(data) : null;
    if (transitionTime === null) return;
    return serverClock.schedule(transitionTime + TRANSITION_MARGIN_MS, () => void refetch());
  }, [token, data, dataUpdatedAt, refetch]);
}
