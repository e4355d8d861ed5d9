import type { Stay } from '@stayfob/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { createStayQuery } from '../queries/staffQueries';

/** Returns a function that opens a stay's screen, which shows `stay` until it has refetched. */
export function useOpenStay() {
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  return (stay: Stay) => {
    queryClient.setQueryData(createStayQuery(stay.id).queryKey, stay, { updatedAt: 0 });
    navigation.navigate('StayDetail', { stayId: stay.id });
  };
}
