import { z } from 'zod';
import { ROOM_DEVICE_TYPES, type DeviceState, type DeviceType } from './deviceState';
import { idSchema, lineSchema, nameSchema, type Instant } from './fields';
import { MAX_GATEWAY_ADDRESS_LENGTH } from './limits';

/** A device as guests see it. For an area's device, `state` is `{}` and `state_version` is 0. */
export interface DeviceSummary {
  id: string;
  type: DeviceType;
  name: string;
  online: boolean;
  state: DeviceState;
  /** Increases with each stored report. Of two values of `state`, the higher version is newer. */
  state_version: number;
}

/** A device as staff see it. */
export interface Device extends DeviceSummary {
  hotel_id: string;
  room_id: string | null;
  area_id: string | null;
  /** The room's number or the area's name. */
  location_name: string;
  gateway_address: string;
  last_seen: Instant | null;
}

export const gatewayAddressSchema = lineSchema.min(1).max(MAX_GATEWAY_ADDRESS_LENGTH);

export const deviceCreateSchema = z.strictObject({
  room_id: idSchema,
  type: z.enum(ROOM_DEVICE_TYPES),
  name: nameSchema,
  gateway_address: gatewayAddressSchema,
});
export type DeviceCreate = z.output<typeof deviceCreateSchema>;

export const deviceUpdateSchema = deviceCreateSchema.partial();
export type DeviceUpdate = z.output<typeof deviceUpdateSchema>;

export const deviceQuerySchema = z.object({
  room_id: idSchema.optional(),
  online: z.stringbool().optional(),
});
export type DeviceQuery = z.output<typeof deviceQuerySchema>;
