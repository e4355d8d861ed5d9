import { z } from 'zod';
import type { AreaKind } from './areas';
import type { CommandStatus } from './commands';
import { idSchema, instantSchema, type Instant } from './fields';
import { pageQuerySchema } from './lists';
import type { Role } from './users';

export const DENIAL_REASONS = ['no_stay', 'expired', 'not_granted', 'outside_hours'] as const;
export type DenialReason = (typeof DENIAL_REASONS)[number];

export const ACCESS_RESULTS = ['granted', 'denied'] as const;
export type AccessResult = (typeof ACCESS_RESULTS)[number];

export const TARGET_TYPES = ['room_door', 'room_device', 'area', 'lift_floor'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export type AccessDecision =
  { result: 'granted'; reason: null } | { result: 'denied'; reason: DenialReason };

export interface AccessEvent {
  id: string;
  hotel_id: string;
  user_id: string;
  /** Null after account deletion. */
  user_email: string | null;
  /** The stay's surname, or else the user's display name; may be empty. */
  user_name: string;
  /** The user's role at the time of the event. */
  user_role: Role;
  stay_id: string | null;
  device_id: string;
  target_type: TargetType;
  target_id: string;
  /** The room's number or the area's name at the time of the event. */
  target_name: string;
  floor: number | null;
  result: AccessResult;
  reason: DenialReason | null;
  at: Instant;
  /** Null for a denial, as are the fields below. The command expired at `at` + COMMAND_TIMEOUT_MS. */
  command_id: string | null;
  command_status: CommandStatus | null;
  command_error: string | null;
  late_reply_at: Instant | null;
  /** The `ok` value of the late reply. */
  late_reply_ok: boolean | null;
}

export const accessEventQuerySchema = pageQuerySchema.extend({
  room_id: idSchema.optional(),
  area_id: idSchema.optional(),
  user_id: idSchema.optional(),
  stay_id: idSchema.optional(),
  result: z.enum(ACCESS_RESULTS).optional(),
  /** Inclusive. */
  from: instantSchema.optional(),
  /** Exclusive. */
  to: instantSchema.optional(),
});
export type AccessEventQuery = z.output<typeof accessEventQuerySchema>;
export type AccessEventQueryInput = z.input<typeof accessEventQuerySchema>;

export const accessCheckQuerySchema = z.object({ at: instantSchema.optional() });

/**
 * For a lift, the decision applies to floors other than the guest's own, and `floors` lists every
 * floor that the guest can enable at that time.
 */
export type AreaAccessCheck = AccessDecision & {
  id: string;
  name: string;
  kind: AreaKind;
  floors: number[];
};

export interface AccessCheck {
  at: Instant;
  room_door: AccessDecision;
  /** Every area of the hotel. */
  areas: AreaAccessCheck[];
}
