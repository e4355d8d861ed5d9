import type { Device } from '@stayfob/contracts';
import type { Translate } from '../../locales';
import type { StackNavigation } from '../../navigation/types';

type DeviceLocation = Pick<Device, 'room_id' | 'area_id' | 'location_name'>;

export function describeLocation({ room_id, location_name }: DeviceLocation, t: Translate): string {
  return room_id ? t('access.roomNumber', { room: location_name }) : location_name;
}

export function openLocation({ room_id, area_id }: DeviceLocation, navigation: StackNavigation) {
  if (room_id) navigation.navigate('RoomDetail', { roomId: room_id });
  else if (area_id) navigation.navigate('AreaDetail', { areaId: area_id });
}
