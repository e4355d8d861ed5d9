import { z } from 'zod';
import { floorSchema, idListSchema, idSchema, nameSchema, type LocalDate } from './fields';

export interface RoomType {
  id: string;
  hotel_id: string;
  name: string;
  default_area_ids: string[];
}

export const roomTypeCreateSchema = z.strictObject({
  name: nameSchema,
  default_area_ids: idListSchema.optional(),
});
export type RoomTypeCreate = z.output<typeof roomTypeCreateSchema>;

export const roomTypeUpdateSchema = roomTypeCreateSchema.partial();
export type RoomTypeUpdate = z.output<typeof roomTypeUpdateSchema>;

export const ROOM_STATUSES = [
  'vacant_clean',
  'occupied',
  'needs_cleaning',
  'out_of_service',
] as const;
export type RoomStatus = (typeof ROOM_STATUSES)[number];

export interface Room {
  id: string;
  hotel_id: string;
  number: string;
  floor: number;
  room_type_id: string;
  status: RoomStatus;
  /** The room's `checked_in` stay. */
  stay: { id: string; surname: string; ends_on: LocalDate } | null;
}

export const roomCreateSchema = z.strictObject({
  number: nameSchema,
  floor: floorSchema,
  room_type_id: idSchema,
  status: z.enum(ROOM_STATUSES).optional(),
});
export type RoomCreate = z.output<typeof roomCreateSchema>;

export const roomUpdateSchema = roomCreateSchema.partial();
export type RoomUpdate = z.output<typeof roomUpdateSchema>;

export const roomQuerySchema = z.object({ status: z.enum(ROOM_STATUSES).optional() });
export type RoomQuery = z.output<typeof roomQuerySchema>;
