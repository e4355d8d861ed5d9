import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { radii } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { Icon } from '../ui';
import { HOLD_DURATION_MS, ProgressRing, RING_SIZE, type RingMode } from './ProgressRing';

const DISC_SIZE = 116;
/** The default of 10 points cancels the hold of a user who is walking. */
const MAX_POINTER_DRIFT = 48;
/** A press event within this time of a pointer's release belongs to that pointer. */
const POINTER_RELEASE_WINDOW_MS = 300;

interface HoldButtonProps {
  label: string;
  accessibilityHint: string;
  icon: LucideIcon;
  ringMode: RingMode;
  disabled: boolean;
  onHoldChange: (isHolding: boolean) => void;
  /** Called after HOLD_DURATION_MS, if `ringMode` is still `filling`. */
  onHoldComplete: () => void;
  /** Called for a keyboard, screen reader or switch, none of which can hold. */
  onActivate: () => void;
}

export function HoldButton({
  label,
  accessibilityHint,
  icon,
  ringMode,
  disabled,
  onHoldChange,
  onHoldComplete,
  onActivate,
}: HoldButtonProps) {
  const styles = useStyles();
  const [pointerState, setPointerState] = useState<'none' | 'down' | 'released'>('none');
  const hasReleaseWindowElapsed = useDelayedFlag(
    pointerState === 'released',
    POINTER_RELEASE_WINDOW_MS,
  );
  const isUnavailable = disabled && ringMode === 'empty';

  // The gesture measures the hold, since an animation's duration depends on system settings. It
  // stays enabled while `disabled`, so that `pointerState` follows the pointer until its release.
  const holdGesture = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_POINTER_DRIFT)
    .runOnJS(true)
    .onBegin(({ pointerType }) => {
      if (pointerType === PointerType.KEY) return;
      setPointerState('down');
      if (disabled) return;
      playHaptic('press');
      onHoldChange(true);
    })
    .onStart(() => {
      if (ringMode === 'filling') onHoldComplete();
    })
    .onFinalize(({ pointerType }) => {
      if (pointerType === PointerType.KEY) return;
      setPointerState('released');
      onHoldChange(false);
    });

  function handleActivation() {
    if (!disabled && (pointerState === 'none' || hasReleaseWindowElapsed)) onActivate();
  }

  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false} style={styles.container}>
        <Pressable
          role="button"
          aria-label={label}
          aria-busy={ringMode === 'spinning'}
          accessibilityHint={accessibilityHint}
          disabled={disabled}
          onPress={handleActivation}
          // Without this handler VoiceOver synthesizes a touch, which counts as a short hold.
          onAccessibilityTap={handleActivation}
          style={styles.button}
        >
          <ProgressRing mode={ringMode} />
          <View
            style={[
              styles.disc,
              ringMode === 'full' && styles.completeDisc,
              isUnavailable && styles.unavailableDisc,
            ]}
          >
            <Icon
              icon={icon}
              size={46}
              color={isUnavailable ? 'keyCardSecondaryText' : 'keyCard'}
            />
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.keyCardText,
    // The icon is replaced during a hold, and a removed touch target reports no release.
    pointerEvents: 'none',
  },
  completeDisc: { backgroundColor: colors.keyCardProgress },
  unavailableDisc: { backgroundColor: colors.keyCardField },
}));
