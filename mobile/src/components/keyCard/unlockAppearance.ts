import type { LucideIcon } from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Timer from 'lucide-react-native/icons/timer';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { CommandState } from '../../hooks/useCommand';
import type { TranslationKey } from '../../locales';
import type { RingMode } from './ProgressRing';

type UnlockPhase =
  | 'idle'
  | 'holding'
  | 'pending'
  | 'opened'
  | 'failed'
  | 'rateLimited'
  | 'expired'
  | 'lockOffline'
  | 'connecting'
  | 'disconnected';

interface UnlockConditions {
  status: CommandState['status'];
  isHolding: boolean;
  isExpired: boolean;
  isLockOnline: boolean;
  isConnected: boolean;
  isOffline: boolean;
}

/** Returns the first phase that applies. The progress of a sent command precedes availability. */
export function getUnlockPhase({
  status,
  isHolding,
  isExpired,
  isLockOnline,
  isConnected,
  isOffline,
}: UnlockConditions): UnlockPhase {
  if (isHolding) return 'holding';
  if (status === 'pending') return 'pending';
  if (status === 'acked') return 'opened';
  if (isExpired) return 'expired';
  // A lost connection causes these outcomes, and must not hide them.
  if (status === 'unknown' || status === 'undelivered') return 'failed';
  if (!isConnected) return isOffline ? 'disconnected' : 'connecting';
  if (!isLockOnline) return 'lockOffline';
  if (status === 'rate_limited') return 'rateLimited';
  return status === 'idle' ? 'idle' : 'failed';
}

interface UnlockAppearance {
  icon: LucideIcon;
  ringMode?: RingMode;
  /** Absent if the command's failure supplies the text. */
  title?: TranslationKey;
  hint?: TranslationKey;
  /** The title of the row that calls the hotel, if the phase has that row. */
  helpTitle?: TranslationKey;
}

export const APPEARANCE_BY_PHASE: Record<UnlockPhase, UnlockAppearance> = {
  idle: { icon: KeyRound, title: 'access.unlock.action', hint: 'access.unlock.hint' },
  holding: {
    icon: KeyRound,
    ringMode: 'filling',
    title: 'access.unlock.holding',
    hint: 'access.unlock.holdingHint',
  },
  pending: {
    icon: KeyRound,
    ringMode: 'spinning',
    title: 'access.unlock.pending',
    hint: 'access.unlock.pendingHint',
  },
  opened: {
    icon: DoorOpen,
    ringMode: 'full',
    title: 'access.unlock.opened',
    hint: 'access.unlock.openedHint',
  },
  failed: { icon: RotateCw, hint: 'access.unlock.hint', helpTitle: 'access.help.stillLockedOut' },
  rateLimited: { icon: Timer },
  expired: { icon: Lock, title: 'access.expired.title', hint: 'access.expired.hint' },
  lockOffline: {
    icon: Unplug,
    title: 'access.unlock.lockOffline',
    helpTitle: 'access.help.lockedOut',
  },
  connecting: { icon: KeyRound, title: 'access.unlock.action', hint: 'access.unlock.connecting' },
  disconnected: {
    icon: WifiOff,
    title: 'access.unlock.disconnected',
    hint: 'access.unlock.disconnectedHint',
    helpTitle: 'access.help.lockedOut',
  },
};
