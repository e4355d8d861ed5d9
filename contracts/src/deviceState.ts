import { z } from 'zod';
import { createRangeSchema, floorSchema } from './fields';
import { BRIGHTNESS_RANGE, POSITION_RANGE, TEMPERATURE_RANGE } from './limits';

export const ROOM_DEVICE_TYPES = ['door_lock', 'light', 'dimmer', 'aircon', 'curtain'] as const;
export type RoomDeviceType = (typeof ROOM_DEVICE_TYPES)[number];

export const DEVICE_TYPES = [...ROOM_DEVICE_TYPES, 'area_door', 'lift'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const AIRCON_MODES = ['cool', 'heat', 'fan', 'auto'] as const;

export const FAN_SPEEDS = ['low', 'med', 'high', 'auto'] as const;

/** Every state key with its value limits, which also apply to command params. */
export const deviceStateSchema = z.strictObject({
  locked: z.boolean(),
  enabled_floor: floorSchema.nullable(),
  on: z.boolean(),
  brightness: createRangeSchema(BRIGHTNESS_RANGE),
  mode: z.enum(AIRCON_MODES),
  target_temperature: createRangeSchema(TEMPERATURE_RANGE),
  fan_speed: z.enum(FAN_SPEEDS),
  current_temperature: z.number().min(-100).max(100),
  position: createRangeSchema(POSITION_RANGE),
});

/** A key is absent until the gateway has reported it. */
export type DeviceState = Partial<z.output<typeof deviceStateSchema>>;

export const STATE_KEYS_BY_DEVICE_TYPE: Record<DeviceType, readonly (keyof DeviceState)[]> = {
  door_lock: ['locked'],
  area_door: ['locked'],
  lift: ['enabled_floor'],
  light: ['on'],
  dimmer: ['on', 'brightness'],
  aircon: ['on', 'mode', 'target_temperature', 'fan_speed', 'current_temperature'],
  curtain: ['position'],
};
