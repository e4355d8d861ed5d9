import type { Area, Stay } from '@stayfob/contracts';

export interface EffectiveGrant {
  isGranted: boolean;
  /** Whether the stay's room type has the area by default. */
  isDefault: boolean;
  /** Null selects the area's floors. */
  floors: number[] | null;
}

/**
 * Returns what the stay has, or for `status=booked` what it will have after check-in, which adds each
 * room-type default that has no grant record.
 */
export function getEffectiveGrant(
  stay: Pick<Stay, 'status' | 'room_type_id' | 'grants'>,
  area: Pick<Area, 'id' | 'default_room_type_ids'>,
): EffectiveGrant {
  const grant = stay.grants.find(({ area_id }) => area_id === area.id);
  const isDefault = area.default_room_type_ids.includes(stay.room_type_id);
  const isGranted = grant ? !grant.revoked : isDefault && stay.status === 'booked';
  return { isGranted, isDefault, floors: grant?.floors ?? null };
}
