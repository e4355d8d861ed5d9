import type { AreaKind } from '@stayfob/contracts';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

export const AREA_ICONS: Record<AreaKind, LucideIcon> = {
  gym: Dumbbell,
  pool: WavesLadder,
  lift: ArrowUpDown,
  other: DoorOpen,
};
