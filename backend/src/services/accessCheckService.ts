import type { AccessCheck } from '@stayfob/contracts';
import { evaluateAccess, getAllowedFloors } from '../policies/access';
import { ApiError } from '../utils/ApiError';
import { findCheckedInStay } from './guestStayService';
import type { ReadScope } from './hotelScope';
import { loadStayInStatus } from './stayQueryService';

/** Evaluates the stay's current rights at the instant `at`. Sends and logs nothing. */
export async function checkStayAccess(
  scope: ReadScope,
  id: string,
  at = scope.now,
): Promise<AccessCheck> {
  const { guest_user_id } = await loadStayInStatus(scope, id, 'checked_in');
  const result = await findCheckedInStay(scope.executor, guest_user_id);
  if (result?.stay.id !== id)
    throw new ApiError('invalid_status', `stay_id=${id} was checked out concurrently`);
  const { stay, areaTargets } = result;
  return {
    at: at.toISOString(),
    room_door: evaluateAccess(stay, { type: 'room', room_id: stay.room.id }, at),
    areas: areaTargets.map((target) => ({
      id: target.area.id,
      name: target.area.name,
      kind: target.area.kind,
      ...evaluateAccess(stay, target, at),
      floors: getAllowedFloors(stay, target).filter(
        (floor) => evaluateAccess(stay, { ...target, floor }, at).result === 'granted',
      ),
    })),
  };
}
