import NativeSlider from '@react-native-community/slider';
import type { ValueRange } from '@stayfob/contracts';
import { useState } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { opacities, radii, sizes, spacing } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { Text } from './Text';

/** A key press or screen reader action moves by this fraction of the range. */
const INCREMENT_FRACTION = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The keys are accessibility action names and keyboard keys. */
const INCREMENT_COUNT_BY_INPUT: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  End: Infinity,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
};

interface SliderProps {
  /** The accessible name. */
  label: string;
  /** Undefined if unknown; the thumb is then at the minimum. */
  value: number | undefined;
  range: ValueRange;
  formatValue: (value: number | undefined) => string;
  /** Called once, at the end of a drag. */
  onRelease: (value: number) => void;
  /** Called for each key press and screen reader action. */
  onStep: (value: number) => void;
  /** Grey but operable, for a value that currently has no effect. */
  inactive?: boolean;
  disabled?: boolean;
}

/**
 * The wrapper is the accessible element: the native slider ignores arrow keys on the web, moves by
 * one `range.step` per screen reader action and reports no release for it.
 */
export function Slider({
  label,
  value,
  range,
  formatValue,
  onRelease,
  onStep,
  inactive,
  disabled = false,
}: SliderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [dragValue, setDragValue] = useState<number | null>(null);
  if (disabled && dragValue !== null) setDragValue(null);
  const thumbValue = dragValue ?? value ?? range.min;
  const tintColor = inactive || value === undefined ? colors.outline : colors.accent;

  function handleInput(inputName: string): boolean {
    const incrementCount = INCREMENT_COUNT_BY_INPUT[inputName];
    if (disabled || !incrementCount) return false;
    const stepCount = Math.ceil(((range.max - range.min) * INCREMENT_FRACTION) / range.step);
    const nextValue = clampValue(thumbValue + incrementCount * stepCount * range.step, range);
    if (nextValue !== value) onStep(nextValue);
    return true;
  }

  // React Native's default type definitions omit onKeyDown.
  const keyboardProps = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) => {
      if (handleInput(event.nativeEvent.key)) event.preventDefault();
    },
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={thumbValue}
      aria-valuetext={formatValue(dragValue ?? value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => handleInput(event.nativeEvent.actionName)}
      tabIndex={disabled ? -1 : 0}
      style={disabled && styles.disabled}
      {...keyboardProps}
    >
      <View aria-hidden>
        <NativeSlider
          // Remounting ends a drag that is in progress when the slider is disabled.
          key={String(disabled)}
          tapToSeek
          disabled={disabled}
          value={thumbValue}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          minimumTrackTintColor={tintColor}
          maximumTrackTintColor={colors.border}
          thumbTintColor={tintColor}
          onSlidingStart={setDragValue}
          onValueChange={(nextValue) =>
            setDragValue((current) => (current === null ? null : nextValue))
          }
          onSlidingComplete={(finalValue) => {
            setDragValue(null);
            if (finalValue !== value) onRelease(finalValue);
          }}
          style={styles.slider}
        />
        {dragValue !== null && (
          <View style={styles.tooltipTrack}>
            <View style={{ flexGrow: dragValue - range.min }} />
            <View style={styles.tooltip}>
              <Text variant="secondaryStrong" color="onInverseSurface">
                {formatValue(dragValue)}
              </Text>
            </View>
            <View style={{ flexGrow: range.max - dragValue }} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { height: sizes.touchTarget },
  disabled: { opacity: opacities.disabled },
  tooltipTrack: {
    position: 'absolute',
    left: -spacing.sm,
    right: -spacing.sm,
    bottom: sizes.touchTarget,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
  },
}));
