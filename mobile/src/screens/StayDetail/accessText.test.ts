import { createTranslator } from '../../locales';
import { describeDecision, describeFloors, describeGrant } from './accessText';

const { t } = createTranslator('en');

it.each([
  [[], "Only the room's floor"],
  [[-1], 'Floor −1'],
  [[1, 2, 3, 7], 'Floors 1–3, 7'],
])('describes floors=%j', (floors, expectedText) => {
  expect(describeFloors(floors, t)).toBe(expectedText);
});

it.each([
  ['gym', true, true, 'Comes with the room type'],
  ['gym', true, false, 'Added for this stay'],
  ['gym', false, true, 'Off for this stay'],
  ['gym', false, false, 'Not included'],
  ['lift', false, true, "Only the room's floor"],
] as const)(
  'describes kind=%s isGranted=%s isDefault=%s',
  (kind, isGranted, isDefault, expectedText) => {
    expect(describeGrant({ isGranted, isDefault, floors: null }, kind, t)).toBe(expectedText);
  },
);

it("names the guest's own floor for a lift that is denied", () => {
  expect(describeDecision({ result: 'denied', reason: 'outside_hours' }, [3], t)).toBe(
    "Only the room's floor (3). Other floors: outside opening hours",
  );
});

it('names no floor after the end of access', () => {
  expect(describeDecision({ result: 'denied', reason: 'expired' }, [], t)).toBe(
    'No access: past check-out time',
  );
});
