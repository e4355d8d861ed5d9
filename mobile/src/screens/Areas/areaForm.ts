import {
  ALL_DAY_INTERVAL,
  areaCreateSchema,
  createDailyHours,
  type Area,
  type AreaCreate,
  type AreaKind,
  type AreaUpdate,
  type RoomType,
} from '@stayfob/contracts';
import { z } from 'zod';
import type { Translate } from '../../locales';
import { getChangedFields, isEqualJson } from '../../utils/changedFields';
import { formatFloorList, preprocessFloorList } from '../../utils/floorList';
import { DEFAULT_INTERVAL } from './dayHoursForm';

interface AreaFormValues extends Pick<Area, 'name' | 'kind' | 'hours' | 'default_room_type_ids'> {
  floors: string;
  device: { name: string; gateway_address: string };
}

export const areaFormSchema = z.preprocess(
  ({ floors, ...values }: AreaFormValues) =>
    values.kind === 'lift' ? { ...values, floors: preprocessFloorList(floors) } : values,
  areaCreateSchema,
);

export function getAreaChanges(
  initialValues: AreaCreate | undefined,
  values: AreaCreate,
): AreaUpdate {
  const { device, ...changes } = getChangedFields(initialValues, values);
  return device ? { ...changes, device: getChangedFields(initialValues?.device, device) } : changes;
}

export function convertToFormValues(area: Area): AreaFormValues {
  const { name, kind, hours, default_room_type_ids, device } = area;
  return {
    name,
    kind,
    hours,
    default_room_type_ids,
    floors: formatFloorList(area.floors),
    device: { name: device.name, gateway_address: device.gateway_address },
  };
}

/** A lift's floors need a grant, so a lift defaults to all day and to every room type. */
export function createAreaDefaults(
  kind: AreaKind,
  roomTypes: readonly Pick<RoomType, 'id'>[],
  t: Translate,
): AreaFormValues {
  const isLift = kind === 'lift';
  return {
    name: kind === 'other' ? '' : t(`staff.areas.kinds.${kind}`),
    kind,
    hours: createDailyHours([isLift ? ALL_DAY_INTERVAL : DEFAULT_INTERVAL]),
    default_room_type_ids: isLift ? roomTypes.map(({ id }) => id) : [],
    floors: '',
    device: {
      name: t(`staff.devices.types.${isLift ? 'lift' : 'area_door'}`),
      gateway_address: '',
    },
  };
}

/** Returns `values` with `nextDefaults` in each field that still equals `previousDefaults`. */
export function replaceDefaults(
  values: AreaFormValues,
  previousDefaults: AreaFormValues,
  nextDefaults: AreaFormValues,
): AreaFormValues {
  const selectValue = <Value>(getValue: (source: AreaFormValues) => Value) =>
    getValue(isEqualJson(getValue(values), getValue(previousDefaults)) ? nextDefaults : values);
  return {
    ...values,
    kind: nextDefaults.kind,
    name: selectValue((source) => source.name),
    hours: selectValue((source) => source.hours),
    default_room_type_ids: selectValue((source) => source.default_room_type_ids),
    device: { ...values.device, name: selectValue((source) => source.device.name) },
  };
}
