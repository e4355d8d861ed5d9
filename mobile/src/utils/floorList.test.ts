import { FLOOR_RANGE, normalizeFloors } from '@stayfob/contracts';
import fc from 'fast-check';
import { formatFloorList, parseFloorList } from './floorList';

it.each([
  ['1,3,5', [1, 3, 5]],
  [' 5  1\n3 ', [1, 3, 5]],
  ['1; 3; 3; 05;', [1, 3, 5]],
  ['1, 3 and 5.', [1, 3, 5]],
  ['1., 3. und 5.', [1, 3, 5]],
  ['1/3 & 5', [1, 3, 5]],
  ['\u200e１，３、５', [1, 3, 5]],
  ['-2 -1 0', [-2, -1, 0]],
  ['0 -1 -2', [-2, -1, 0]],
  ['1, -1', [-1, 1]],
  ['−1, -0', [-1, 0]],
  ['-2-1', [-2, -1, 0, 1]],
  ['-3--1', [-3, -2, -1]],
  ['-1 to -3', [-3, -2, -1]],
  ['1 - -1', [-1, 0, 1]],
  ['B2-G, 2-3; 14', [-2, -1, 0, 2, 3, 14]],
  ['G-B2', [-2, -1, 0]],
  ['1 b1', [-1, 1]],
  ['UG1, EG', [-1, 0]],
  ['-20, 200', [-20, 200]],
  ['  ', []],
])('parses the list %j', (text, expectedFloors) => {
  expect(parseFloorList(text)).toEqual({ floors: expectedFloors });
});

it.each([
  '1-3',
  '1 - 3',
  '1- 3',
  '1–3',
  '1—3',
  '1..3',
  '1…3',
  '1~3',
  '1 TO 3',
  '1 bis 3',
  '1 à 3',
  '3-1',
])('parses the range %j', (text) => {
  expect(parseFloorList(text)).toEqual({ floors: [1, 2, 3] });
});

it.each([
  ['1, roof', 'syntax', 'roof'],
  ['1.5', 'syntax', '1.5'],
  ['1, 3-', 'syntax', '3–'],
  ['1-3-5', 'syntax', '1–3–5'],
  ['1, 201', 'range', '201'],
  ['-21', 'range', '-21'],
  ['1-99999999999', 'range', '1–99999999999'],
  ['0, 10 -15', 'ambiguous', '10 -15'],
])('rejects %j with error=%s', (text, error, fragment) => {
  expect(parseFloorList(text)).toEqual({ error, fragment });
});

it('formats three or more consecutive floors as a range', () => {
  expect(formatFloorList([-2, -1, 0, 2, 3, 5, 10, 11, 12])).toBe('−2…0, 2, 3, 5, 10–12');
});

it('parses every formatted list back to its floors', () => {
  const floorLists = fc
    .array(fc.integer({ min: FLOOR_RANGE.min, max: 20 }), { maxLength: 60, size: 'max' })
    .map(normalizeFloors);
  fc.assert(
    fc.property(floorLists, (floors) => {
      expect(parseFloorList(formatFloorList(floors))).toEqual({ floors });
    }),
    { seed: 1 },
  );
});
