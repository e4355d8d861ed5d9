import type { Command, CommandRequestInput } from '@stayfob/contracts';
import { apiClient, type RequestOptions } from './apiClient';

export const commandsApi = {
  createCommand: (deviceId: string, request: CommandRequestInput, options?: RequestOptions) =>
    apiClient.post<Command>(`/devices/${deviceId}/commands`, request, options),
  getCommand: (commandId: string, options?: RequestOptions) =>
    apiClient.get<Command>(`/commands/${commandId}`, undefined, options),
};
