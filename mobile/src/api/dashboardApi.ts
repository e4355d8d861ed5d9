import type { Dashboard, FailedCommand, Page, PageQueryInput } from '@stayfob/contracts';
import { apiClient } from './apiClient';

export const dashboardApi = {
  getDashboard: () => apiClient.get<Dashboard>('/dashboard'),
  listFailedCommands: (query: PageQueryInput) =>
    apiClient.get<Page<FailedCommand>>('/dashboard/failed-commands', query),
};
