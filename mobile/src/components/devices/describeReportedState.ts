import type { DeviceState } from '@stayfob/contracts';
import type { Translator } from '../../locales';
import { formatFloor } from '../../utils/formatFloor';
import { describeDeviceState } from '../controls/deviceStateText';

/** Extends `describeDeviceState` to doors and lifts, whose state only staff see. */
export function describeReportedState(state: DeviceState, translator: Translator): string {
  const { t } = translator;
  const { locked, enabled_floor } = state;
  if (locked !== undefined) return t(locked ? 'staff.devices.locked' : 'staff.devices.unlocked');
  if (enabled_floor === undefined) return describeDeviceState(state, translator);
  return enabled_floor === null
    ? t('staff.devices.noFloorEnabled')
    : t('staff.devices.floorEnabled', { floor: formatFloor(enabled_floor) });
}
