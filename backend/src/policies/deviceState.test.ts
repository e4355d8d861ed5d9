import type { DeviceType, ReportedState } from '@stayfob/contracts';
import { describe, expect, test } from 'vitest';
import { filterReportedState, isDeviceOnline } from './deviceState';

test.for([
  [null, false],
  ['2027-06-11T14:03:00.000Z', true],
  ['2027-06-11T14:00:00.001Z', true],
  ['2027-06-11T14:00:00.000Z', false],
] as const)('at 14:03:00, last_seen=%s gives online=%s', ([lastSeen, isExpected]) => {
  expect(isDeviceOnline(lastSeen, new Date('2027-06-11T14:03Z'))).toBe(isExpected);
});

describe('filterReportedState', () => {
  const stateByType: Record<DeviceType, ReportedState> = {
    door_lock: { locked: false },
    area_door: { locked: false },
    lift: { enabled_floor: null },
    light: { on: false },
    dimmer: { on: false, brightness: 0 },
    aircon: {
      on: false,
      mode: 'heat',
      target_temperature: 22.5,
      fan_speed: 'med',
      current_temperature: 14.3,
    },
    curtain: { position: 100 },
  };
  const allKeys = Object.assign({ battery: 80 }, ...Object.values(stateByType));

  test.for(Object.entries(stateByType))('keeps only the keys of type=%s', ([type, state]) => {
    expect(filterReportedState(type as DeviceType, allKeys)).toStrictEqual(state);
  });

  test.for<[DeviceType, ReportedState]>([
    ['dimmer', { brightness: 101 }],
    ['dimmer', { brightness: '50' }],
    ['dimmer', { brightness: null }],
    ['aircon', { mode: 'dry', target_temperature: 22.25, fan_speed: 2 }],
  ])('drops the invalid values of type=%s in %j, and keeps a valid one', ([type, state]) => {
    expect(filterReportedState(type, { ...state, on: true })).toStrictEqual({ on: true });
  });
});
