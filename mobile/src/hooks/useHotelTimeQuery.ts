import { useQuery } from '@tanstack/react-query';
import type { QueryState } from '../components/ui';
import { hotelQuery } from '../queries/staffQueries';

/** Withholds the data of `query` until the hotel's time zone has loaded. */
export function useHotelTimeQuery<Query extends QueryState<unknown>>(
  query: Query,
): { query: Query | QueryState<never>; timeZone: string } {
  const { data: hotel, error, fetchStatus, refetch } = useQuery(hotelQuery);
  if (hotel) return { query, timeZone: hotel.timezone };
  const refetchBoth = () => Promise.all([refetch(), query.refetch()]);
  return { query: { data: undefined, error, fetchStatus, refetch: refetchBoth }, timeZone: 'UTC' };
}
