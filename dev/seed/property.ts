import {
  ALL_DAY_INTERVAL,
  createDailyHours,
  type AreaCreate,
  type RoomCreate,
  type RoomDeviceType,
} from '@stayfob/contracts';
import { createArea } from '../../backend/src/services/areaService';
import { createDevice } from '../../backend/src/services/deviceService';
import type { WriteScope } from '../../backend/src/services/hotelScope';
import { createRoom } from '../../backend/src/services/roomService';
import { createRoomType } from '../../backend/src/services/roomTypeService';

export async function createSampleAreas(scope: WriteScope) {
  const addArea = (address: string, fields: Omit<AreaCreate, 'device'>) =>
    createArea(scope, {
      ...fields,
      device: { name: `${fields.name} controller`, gateway_address: address },
    });
  return {
    gym: await addArea('GYM-DOOR', {
      name: 'Gym',
      kind: 'gym',
      hours: createDailyHours([{ open: '06:00', close: '22:00' }]),
    }),
    pool: await addArea('POOL-DOOR', {
      name: 'Pool',
      kind: 'pool',
      hours: createDailyHours([
        { open: '07:00', close: '12:00' },
        { open: '14:00', close: '21:00' },
      ]),
    }),
    bar: await addArea('BAR-DOOR', {
      name: 'Rooftop bar',
      kind: 'other',
      hours: createDailyHours([{ open: '17:00', close: '02:00' }]),
    }),
    lift: await addArea('LIFT-1', {
      name: 'Main lift',
      kind: 'lift',
      hours: createDailyHours([ALL_DAY_INTERVAL]),
      floors: [1, 3, 5],
    }),
  };
}

/** Creates a room with one device of each type, at addresses such as `R305-LOCK`. */
export async function createEquippedRoom(scope: WriteScope, values: RoomCreate) {
  const room = await createRoom(scope, values);
  const addDevice = (type: RoomDeviceType, name: string, addressSuffix: string) =>
    createDevice(scope, {
      room_id: room.id,
      type,
      name,
      gateway_address: `R${room.number}-${addressSuffix}`,
    });
  return {
    ...room,
    lock: await addDevice('door_lock', 'Door', 'LOCK'),
    dimmer: await addDevice('dimmer', 'Ceiling', 'DIMMER'),
    light: await addDevice('light', 'Bedside', 'LIGHT'),
    aircon: await addDevice('aircon', 'Air conditioning', 'AIRCON'),
    curtain: await addDevice('curtain', 'Window', 'CURTAIN'),
  };
}

/** Creates the areas, and on each of 5 floors a suite (x02) and three double rooms (x03 to x05). */
export async function seedProperty(scope: WriteScope): Promise<void> {
  const default_area_ids = Object.values(await createSampleAreas(scope)).map((area) => area.id);
  const double = await createRoomType(scope, { name: 'Double', default_area_ids });
  const suite = await createRoomType(scope, { name: 'Suite', default_area_ids });
  for (const floor of [1, 2, 3, 4, 5]) {
    for (const suffix of ['02', '03', '04', '05']) {
      const roomType = suffix === '02' ? suite : double;
      await createEquippedRoom(scope, {
        number: `${floor}${suffix}`,
        floor,
        room_type_id: roomType.id,
      });
    }
  }
}
