import { z } from 'zod';
import { gatewayAddressSchema, type Device } from './devices';
import { floorListSchema, idListSchema, nameSchema, type Instant } from './fields';
import { openingHoursSchema, type OpeningHours } from './hours';

export const AREA_KINDS = ['gym', 'pool', 'lift', 'other'] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

/** The fields that the guest's and the staff's view of an area share. */
export interface AreaSummary {
  id: string;
  name: string;
  kind: AreaKind;
  hours: OpeningHours;
  is_open: boolean;
  /** The next opening while closed; null while open or when there is none. */
  opens_at: Instant | null;
  /** The next closing while open; null while closed or when there is none. */
  closes_at: Instant | null;
  /** Ascending; empty unless `kind` is `lift`. */
  floors: number[];
}

export interface Area extends AreaSummary {
  hotel_id: string;
  device_id: string;
  device: Device;
  /** The room types whose `default_area_ids` contain this area. */
  default_room_type_ids: string[];
}

const areaDeviceSchema = z.strictObject({
  name: nameSchema,
  gateway_address: gatewayAddressSchema,
});

export const areaCreateSchema = z.strictObject({
  name: nameSchema,
  kind: z.enum(AREA_KINDS),
  hours: openingHoursSchema,
  floors: floorListSchema.nullable().optional(),
  device: areaDeviceSchema,
  default_room_type_ids: idListSchema.optional(),
});
export type AreaCreate = z.output<typeof areaCreateSchema>;

export const areaUpdateSchema = areaCreateSchema
  .extend({ device: areaDeviceSchema.partial() })
  .partial();
export type AreaUpdate = z.output<typeof areaUpdateSchema>;
