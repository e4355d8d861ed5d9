import {
  normalizeFloors,
  type AccessDecision,
  type AreaGrant,
  type AreaSummary,
  type DenialReason,
  type LocalDate,
} from '@stayfob/contracts';
import { isOpenAt } from './openingHours';
import { hasAccessEnded, type CheckoutSettings } from './stayTimes';

/** A `checked_in` stay at the target's hotel. */
export interface AccessStay {
  ends_on: LocalDate;
  hotel: CheckoutSettings;
  room: { id: string; floor: number };
}

export interface AreaTarget {
  type: 'area';
  area: Pick<AreaSummary, 'kind' | 'hours' | 'floors'>;
  grant: Pick<AreaGrant, 'floors' | 'revoked'> | null;
  /** The requested floor of a lift. Without it, the target is the area as a whole. */
  floor?: number;
}

export type AccessTarget = AreaTarget | { type: 'room'; room_id: string };

function isActiveGrant(grant: Pick<AreaGrant, 'revoked'> | null): boolean {
  return grant !== null && !grant.revoked;
}

/** A guest sees each granted area, and every lift, since the own floor needs no grant. */
export function isAreaListed({
  area,
  grant,
}: {
  area: Pick<AreaSummary, 'kind'>;
  grant: Pick<AreaGrant, 'revoked'> | null;
}): boolean {
  return area.kind === 'lift' || isActiveGrant(grant);
}

/** Returns the floors that the stay may enable during the lift's hours; empty for other areas. */
export function getAllowedFloors(stay: AccessStay, { area, grant }: AreaTarget): number[] {
  if (area.kind !== 'lift') return [];
  const grantedFloors = isActiveGrant(grant) ? (grant?.floors ?? area.floors) : [];
  return normalizeFloors([...grantedFloors, stay.room.floor]);
}

function isGranted(stay: AccessStay, target: AccessTarget): boolean {
  if (target.type === 'room') return target.room_id === stay.room.id;
  if (target.floor !== undefined) return getAllowedFloors(stay, target).includes(target.floor);
  return isActiveGrant(target.grant);
}

function findDenialReason(
  stay: AccessStay | null,
  target: AccessTarget,
  now: Date,
): DenialReason | null {
  if (!stay) return 'no_stay';
  if (hasAccessEnded(stay.ends_on, stay.hotel, now)) return 'expired';
  if (!isGranted(stay, target)) return 'not_granted';
  // The guest's own room and floor have no opening hours.
  if (target.type === 'room' || target.floor === stay.room.floor) return null;
  return isOpenAt(target.area.hours, stay.hotel.timezone, now) ? null : 'outside_hours';
}

export function evaluateAccess(
  stay: AccessStay | null,
  target: AccessTarget,
  now: Date,
): AccessDecision {
  const reason = findDenialReason(stay, target, now);
  return reason ? { result: 'denied', reason } : { result: 'granted', reason: null };
}
