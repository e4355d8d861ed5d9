import { createDailyHours } from '@stayfob/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  evaluateAccess,
  getAllowedFloors,
  isAreaListed,
  type AccessTarget,
  type AreaTarget,
} from './access';

const stay = {
  ends_on: '2027-06-12',
  hotel: { timezone: 'Europe/Berlin', checkout_time: '11:00' },
  room: { id: 'room-305', floor: 3 },
};
const hours = createDailyHours([{ open: '06:00', close: '22:00' }]);

const OPEN_TIME = new Date('2027-06-11T14:00Z');
const CLOSED_TIME = new Date('2027-06-11T21:00Z');
const ACCESS_END_TIME = new Date('2027-06-12T09:00Z');

const activeGrant = { floors: null, revoked: false };
const revokedGrant = { floors: [5, 7], revoked: true };
const ownRoom: AccessTarget = { type: 'room', room_id: 'room-305' };
const otherRoom: AccessTarget = { type: 'room', room_id: 'room-412' };
const gym: AreaTarget = {
  type: 'area',
  area: { kind: 'gym', hours, floors: [] },
  grant: activeGrant,
};
const lift: AreaTarget = { ...gym, area: { kind: 'lift', hours, floors: [1, 5] } };
const createLiftTarget = (floors: number[]) => ({ ...lift, grant: { floors, revoked: false } });

describe('evaluateAccess', () => {
  // The last two columns are the reasons while the area is open and while it is closed.
  describe.for<[string, AccessTarget, string | null, string | null]>([
    ['the own room', ownRoom, null, null],
    ['another room', otherRoom, 'not_granted', 'not_granted'],
    ['a granted area', gym, null, 'outside_hours'],
    ['an area without a grant', { ...gym, grant: null }, 'not_granted', 'not_granted'],
    ['a revoked area', { ...gym, grant: revokedGrant }, 'not_granted', 'not_granted'],
    ["one of the lift's floors", { ...lift, floor: 5 }, null, 'outside_hours'],
    ['a floor that the lift lacks', { ...lift, floor: 7 }, 'not_granted', 'not_granted'],
    ['floor 0, which the lift lacks', { ...lift, floor: 0 }, 'not_granted', 'not_granted'],
    ['floor 0 of the grant', { ...createLiftTarget([0]), floor: 0 }, null, 'outside_hours'],
    ['floor -2 of the grant', { ...createLiftTarget([-2]), floor: -2 }, null, 'outside_hours'],
    ['floor 5 with floors=[]', { ...createLiftTarget([]), floor: 5 }, 'not_granted', 'not_granted'],
    ['a revoked floor', { ...lift, grant: revokedGrant, floor: 5 }, 'not_granted', 'not_granted'],
    ['the own floor without a grant', { ...lift, grant: null, floor: 3 }, null, null],
    ['the own floor with a revoked grant', { ...lift, grant: revokedGrant, floor: 3 }, null, null],
  ])('for %s', ([, target, openReason, closedReason]) => {
    test(`gives reason=${openReason} while open and reason=${closedReason} while closed`, () => {
      expect([OPEN_TIME, CLOSED_TIME].map((now) => evaluateAccess(stay, target, now))).toEqual(
        [openReason, closedReason].map((reason) => ({
          result: reason ? 'denied' : 'granted',
          reason,
        })),
      );
    });

    test('gives no_stay, then expired, before any other reason', () => {
      expect(evaluateAccess(null, target, ACCESS_END_TIME).reason).toBe('no_stay');
      expect(evaluateAccess(stay, target, ACCESS_END_TIME).reason).toBe('expired');
    });
  });
});

describe('getAllowedFloors', () => {
  test.for<[string, AreaTarget, number[]]>([
    ["the lift's floors and the own floor, ascending", lift, [1, 3, 5]],
    ["the grant's floors in place of the lift's", createLiftTarget([10, -1, 3, 2]), [-1, 2, 3, 10]],
    ['the own floor for floors=[]', createLiftTarget([]), [3]],
    ['the own floor for a revoked grant', { ...lift, grant: revokedGrant }, [3]],
    ['no floor for a gym', gym, []],
  ])('lists %s', ([, target, expectedFloors]) => {
    expect(getAllowedFloors(stay, target)).toEqual(expectedFloors);
  });

  test('lists exactly the floors that evaluateAccess grants', () => {
    const allFloors = Array.from({ length: 221 }, (_, index) => index - 20);
    const floors = fc.oneof(fc.integer({ min: -2, max: 6 }), fc.constantFrom(...allFloors));
    const floorLists = fc.array(floors, { maxLength: 40 });
    const grants = fc.option(fc.record({ floors: fc.option(floorLists), revoked: fc.boolean() }));

    const property = fc.property(floors, floorLists, grants, (ownFloor, liftFloors, grant) => {
      const guestStay = { ...stay, room: { ...stay.room, floor: ownFloor } };
      const target = { ...lift, area: { ...lift.area, floors: liftFloors }, grant };
      const getGrantedFloors = (now: Date) =>
        allFloors.filter((floor) => !evaluateAccess(guestStay, { ...target, floor }, now).reason);
      const expectedFloors = allFloors.filter(
        (floor) =>
          floor === ownFloor ||
          (grant?.revoked === false && (grant.floors ?? liftFloors).includes(floor)),
      );
      expect(getAllowedFloors(guestStay, target)).toEqual(expectedFloors);
      expect(getGrantedFloors(OPEN_TIME)).toEqual(expectedFloors);
      expect(getGrantedFloors(CLOSED_TIME)).toEqual([ownFloor]);
    });
    fc.assert(property, { seed: 305, numRuns: 200 });
  });
});

test.for<[string, AreaTarget, boolean]>([
  ['lists a granted area', gym, true],
  ['omits an area without a grant', { ...gym, grant: null }, false],
  ['omits a revoked area', { ...gym, grant: revokedGrant }, false],
  ['lists a lift without a grant', { ...lift, grant: null }, true],
])('isAreaListed %s', ([, target, isExpected]) => {
  expect(isAreaListed(target)).toBe(isExpected);
});
