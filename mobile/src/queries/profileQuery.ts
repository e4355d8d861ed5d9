import { queryOptions } from '@tanstack/react-query';
import { profileApi } from '../api/profileApi';
import { queryKeys } from './queryKeys';

export const profileQuery = queryOptions({
  queryKey: queryKeys.profile,
  queryFn: () => profileApi.getProfile(),
});
