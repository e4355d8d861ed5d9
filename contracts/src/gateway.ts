import { z } from 'zod';
import type { CommandAction, CommandParams } from './commands';
import { idSchema, type Instant } from './fields';
import {
  MAX_GATEWAY_ADDRESS_LENGTH,
  MAX_GATEWAY_ERROR_LENGTH,
  MAX_HEARTBEAT_ADDRESSES,
} from './limits';

export const GATEWAY_NAMESPACE = '/gateway';

/** Values of a reply's `error` that the app explains to guests. Other values get a general text. */
export const GATEWAY_ERROR_CODES = [
  'jammed',
  'low_battery',
  'deadbolt_engaged',
  'unreachable',
] as const;
export type GatewayErrorCode = (typeof GATEWAY_ERROR_CODES)[number];

export interface GatewayCommand {
  command_id: string;
  gateway_address: string;
  action: CommandAction;
  params: CommandParams;
  expires_at: Instant;
}

/** PostgreSQL cannot store U+0000 or an unpaired surrogate. */
const replaceInvalidCharacters = (text: string) => text.replace(/[\0\p{Cs}]/gu, '\ufffd');

const reportedAddressSchema = z
  .string()
  .max(MAX_GATEWAY_ADDRESS_LENGTH)
  .overwrite(replaceInvalidCharacters);

const reportedStateSchema = z.record(z.string(), z.unknown());
export type ReportedState = z.output<typeof reportedStateSchema>;

export const commandReplySchema = z.object({
  command_id: idSchema,
  ok: z.boolean(),
  state: reportedStateSchema.nullish(),
  error: z
    .string()
    .overwrite((text) => replaceInvalidCharacters(text.slice(0, MAX_GATEWAY_ERROR_LENGTH)))
    .nullish(),
});
export type CommandReply = z.output<typeof commandReplySchema>;

export const heartbeatSchema = z.object({
  // The length is checked first, so that an oversized list is refused without parsing its items.
  gateway_addresses: z
    .array(z.unknown())
    .max(MAX_HEARTBEAT_ADDRESSES)
    .pipe(z.array(reportedAddressSchema)),
});
export type Heartbeat = z.output<typeof heartbeatSchema>;

export const deviceReportSchema = z.object({
  gateway_address: reportedAddressSchema,
  state: reportedStateSchema,
});
export type DeviceReport = z.output<typeof deviceReportSchema>;

export type GatewayAcknowledgement =
  { ok: true; server_time: Instant } | { ok: false; message: string };

type AcknowledgedEvent<Payload> = (
  payload: Payload,
  acknowledge: (acknowledgement: GatewayAcknowledgement) => void,
) => void;

export interface GatewayServerEvents {
  command: (command: GatewayCommand) => void;
}

export interface GatewayClientEvents {
  'command:reply': AcknowledgedEvent<CommandReply>;
  'device:heartbeat': AcknowledgedEvent<Heartbeat>;
  'device:report': AcknowledgedEvent<DeviceReport>;
}
