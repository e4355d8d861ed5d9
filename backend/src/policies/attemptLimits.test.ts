import { MINUTE_MS } from '@stayfob/contracts';
import { expect, test } from 'vitest';
import { addMilliseconds } from '../utils/clock';
import { getRetryDelayMs, type AttemptScope } from './attemptLimits';

const NOW = new Date('2027-06-11T14:00Z');

const createAges = (count: number, stepMinutes: number) =>
  Array.from({ length: count }, (_, index) => (index + 1) * stepMinutes);

// The attempts' ages and the expected delay are in minutes.
test.for<[AttemptScope, string, number[], number]>([
  ['code_request', 'allows the first request', [], 0],
  ['code_request', 'blocks for 30 s after a request', [0], 0.5],
  ['code_request', 'allows a request after exactly 30 s', [0.5], 0],
  ['code_request', 'allows the 10th request in an hour', createAges(9, 1), 0],
  ['code_request', 'blocks the 11th until the oldest is an hour old', createAges(10, 1), 50],
  ['wrong_code', 'allows the 5th attempt', createAges(4, 1), 0],
  ['wrong_code', 'blocks the 6th until the oldest is 15 min old', createAges(5, 1), 10],
  ['wrong_code', 'allows the 20th attempt in a day', createAges(19, 60), 0],
  ['wrong_code', 'blocks the 21st until the oldest is a day old', createAges(20, 60), 240],
  ['wrong_booking', 'allows the 5th attempt', createAges(4, 1), 0],
  ['wrong_booking', 'locks out for 15 min from the 5th failure', [0, 14, 14, 14, 14], 15],
  ['wrong_booking', 'keeps the lockout after older failures expire', [14, 28, 28, 28, 28], 1],
  ['wrong_booking', 'ends the lockout after exactly 15 min', [15, 15, 15, 15, 15], 0],
  ['wrong_booking', 'starts a new count after a lockout', [0, 15, 15, 15, 15, 15], 0],
  ['wrong_booking', 'ignores 5 failures that span 15 min', [0, 1, 2, 3, 15], 0],
  ['unlock', 'blocks for 3 s after an unlock', [0], 0.05],
  ['unlock', 'allows an unlock after exactly 3 s', [0.05], 0],
  ['code_request', 'counts an attempt from an instance whose clock is ahead', [-0.25], 0.75],
  ['unlock', 'ignores an attempt from before the clock was set back', [-60], 0],
])('%s %s', ([scope, , ages, expectedDelay]) => {
  const attemptTimes = ages.map((age) => addMilliseconds(NOW, -age * MINUTE_MS).toISOString());
  expect(getRetryDelayMs(scope, attemptTimes, NOW)).toBe(expectedDelay * MINUTE_MS);
});
