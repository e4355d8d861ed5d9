import { getEffectiveGrant } from './effectiveGrant';

const defaultArea = { id: 'area-1', default_room_type_ids: ['room-type-1'] };
const optionalArea = { id: 'area-1', default_room_type_ids: ['room-type-2'] };
const grant = { id: 'grant-1', stay_id: 'stay-1', area_id: 'area-1', floors: null, revoked: false };
const bookedStay = { status: 'booked' as const, room_type_id: 'room-type-1', grants: [] };

it("includes only the room type's defaults before check-in", () => {
  expect(getEffectiveGrant(bookedStay, defaultArea).isGranted).toBe(true);
  expect(getEffectiveGrant(bookedStay, optionalArea).isGranted).toBe(false);
});

it('ignores a default that the room type gained after check-in', () => {
  const stay = { ...bookedStay, status: 'checked_in' as const };
  expect(getEffectiveGrant(stay, defaultArea).isGranted).toBe(false);
});

it('lets a revoked grant override a default', () => {
  const stay = { ...bookedStay, grants: [{ ...grant, revoked: true }] };
  expect(getEffectiveGrant(stay, defaultArea).isGranted).toBe(false);
});

it.each([[null], [[]], [[1, 7]]])('returns floors=%j of an added grant', (floors) => {
  const stay = { ...bookedStay, grants: [{ ...grant, floors }] };
  expect(getEffectiveGrant(stay, optionalArea)).toEqual({
    isGranted: true,
    isDefault: false,
    floors,
  });
});
