import type { DeviceType } from '@stayfob/contracts';
import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Blinds from 'lucide-react-native/icons/blinds';
import Lamp from 'lucide-react-native/icons/lamp';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

export const DEVICE_ICONS: Record<DeviceType, LucideIcon> = {
  door_lock: LockKeyhole,
  area_door: LockKeyhole,
  lift: ArrowUpDown,
  light: Lamp,
  dimmer: LampCeiling,
  aircon: AirVent,
  curtain: Blinds,
};
