import type { AccessEventQueryInput } from '@stayfob/contracts';
import { accessEventsApi } from '../api/accessEventsApi';
import { createPagedQuery } from './pagination';
import { queryKeys } from './queryKeys';

export type AccessEventFilter = Pick<
  AccessEventQueryInput,
  'room_id' | 'area_id' | 'user_id' | 'stay_id' | 'result'
>;

export const createAccessLogQuery = (filter: AccessEventFilter) =>
  createPagedQuery([...queryKeys.accessEvents, filter], (cursor) =>
    accessEventsApi.listAccessEvents({ ...filter, cursor }),
  );

/** The server selects the guest's current stay; `stayId` only separates the cache entries. */
export const createAccessHistoryQuery = (stayId: string | undefined) =>
  createPagedQuery([...queryKeys.accessEvents, stayId], (cursor) =>
    accessEventsApi.listAccessEvents({ cursor }),
  );
