import { describe, expect, test } from 'vitest';
import { COMMAND_ACTIONS, commandSchemaByDeviceType } from './commands';
import type { DeviceType } from './deviceState';

const parseCommand = (type: DeviceType, action: string, params?: object) =>
  commandSchemaByDeviceType[type].safeParse({ action, params });

describe.for<[DeviceType, string, unknown[], unknown[]]>([
  ['light', 'on', [true, false], [1, 'true', null]],
  ['dimmer', 'brightness', [0, 50, 100], [-1, 101, 50.5, '50', null]],
  ['curtain', 'position', [0, 100], [-1, 101, 0.5]],
  ['aircon', 'target_temperature', [16, 29.5, 30], [15.5, 30.5, 31, 22.500000001, NaN]],
  ['aircon', 'mode', ['cool', 'heat', 'fan', 'auto'], ['dry', 'COOL']],
  ['aircon', 'fan_speed', ['low', 'med', 'high', 'auto'], ['medium', 2]],
])('type=%s param=%s', ([type, name, validValues, invalidValues]) => {
  test.for(validValues)('keeps %s', (value) => {
    expect(parseCommand(type, 'set', { [name]: value }).data?.params).toEqual({ [name]: value });
  });

  test.for(invalidValues)('refuses %s and names the param', (value) => {
    const { error } = parseCommand(type, 'set', { [name]: value });
    expect(error?.issues[0]?.path).toEqual(['params', name]);
  });
});

test('keeps target_temperature=22.5 exactly, and refuses 22.25 (case D3)', () => {
  const params = { target_temperature: 22.5 };
  expect(parseCommand('aircon', 'set', params).data?.params).toEqual(params);
  expect(parseCommand('aircon', 'set', { target_temperature: 22.25 }).error?.issues).toMatchObject([
    { message: 'must be a multiple of 0.5' },
  ]);
});

test.for<[DeviceType, string[]]>([
  ['door_lock', ['unlock {}']],
  ['area_door', ['unlock {}']],
  ['lift', ['enable_floor {floor}']],
  ['light', ['set {on}']],
  ['dimmer', ['set {on}', 'set {brightness}', 'set {on,brightness}']],
  ['aircon', ['set {on}', 'set {mode,fan_speed}']],
  ['curtain', ['set {position}', 'stop {}']],
])('type=%s accepts only %j', ([type, expectedForms]) => {
  const paramSamples = [
    {},
    { floor: 0 },
    { on: true },
    { brightness: 1 },
    { on: true, brightness: 1 },
    { on: true, colour: 'red' },
    { mode: 'cool', fan_speed: 'low' },
    { current_temperature: 20 },
    { position: 1 },
    { locked: false },
  ];
  const acceptedForms = COMMAND_ACTIONS.flatMap((action) =>
    paramSamples
      .filter((params) => parseCommand(type, action, params).success)
      .map((params) => `${action} {${Object.keys(params).join()}}`),
  );
  expect(acceptedForms).toEqual(expectedForms);
});

test('reads missing params as {} for unlock and stop, and refuses them for set', () => {
  expect(parseCommand('door_lock', 'unlock').data?.params).toEqual({});
  expect(parseCommand('curtain', 'stop').data?.params).toEqual({});
  expect(parseCommand('dimmer', 'set').success).toBe(false);
});
