import type { AccessEvent, AccessEventQueryInput, Page } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const accessEventsApi = {
  listAccessEvents: (query: AccessEventQueryInput) =>
    apiClient.get<Page<AccessEvent>>('/access-events', query),
};
