import type { AccessDecision, AreaKind } from '@stayfob/contracts';
import type { Translate } from '../../locales';
import { formatFloorList } from '../../utils/floorList';
import type { EffectiveGrant } from './effectiveGrant';

export function describeFloors(floors: number[], t: Translate): string {
  if (floors.length === 0) return t('staffStays.grants.ownFloorOnly');
  return t('staffStays.floors.list', { count: floors.length, floors: formatFloorList(floors) });
}

export function describeGrant(
  { isGranted, isDefault }: EffectiveGrant,
  kind: AreaKind,
  t: Translate,
): string {
  if (isGranted) return t(isDefault ? 'staffStays.grants.included' : 'staffStays.grants.added');
  if (kind === 'lift') return t('staffStays.grants.ownFloorOnly');
  return t(isDefault ? 'staffStays.grants.excluded' : 'staffStays.grants.notIncluded');
}

/** `floors` are a lift's usable floors, which include the guest's own even if it is denied. */
export function describeDecision(
  { reason }: AccessDecision,
  floors: number[],
  t: Translate,
): string {
  const params = { count: floors.length, floors: formatFloorList(floors) };
  if (!reason) {
    return floors.length > 0 ? t('staffStays.check.floors', params) : t('staffStays.check.opens');
  }
  const cause = t(`staffStays.check.reasons.${reason}`);
  return t(floors.length > 0 ? 'staffStays.check.ownFloorOnly' : 'staffStays.check.denied', {
    cause,
    floor: params.floors,
  });
}
