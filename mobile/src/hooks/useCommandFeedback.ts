import type { DeviceType } from '@stayfob/contracts';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from '../context/LanguageContext';
import {
  describeCommandFailure,
  joinMessage,
  type CommandMessage,
} from '../utils/describeCommandFailure';
import { playHaptic } from '../utils/haptics';
import type { CommandState } from './useCommand';

/**
 * Plays a haptic and makes one announcement per change of status, so a countdown is not read out
 * every second. Returns the failure to display, if any.
 */
export function useCommandFeedback(
  state: CommandState,
  deviceType: DeviceType,
  announcements: Record<'pending' | 'acked', string>,
): CommandMessage | null {
  const failure = describeCommandFailure(state, deviceType, useTranslation());

  const reportStatus = useEffectEvent((status: CommandState['status']) => {
    if (status === 'pending' || status === 'acked') {
      playHaptic(status === 'pending' ? 'send' : 'success');
      AccessibilityInfo.announceForAccessibility(announcements[status]);
    } else if (failure) {
      playHaptic('failure');
      AccessibilityInfo.announceForAccessibility(joinMessage(failure));
    }
  });
  useEffect(() => reportStatus(state.status), [state.status]);

  return failure;
}
