import { SECOND_MS } from '@stayfob/contracts';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

export const RING_SIZE = 148;
export const HOLD_DURATION_MS = SECOND_MS;

const STROKE_WIDTH = 7;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const FRACTION_BY_MODE = { empty: 0, filling: 1, spinning: 0.28, full: 1 };
export type RingMode = keyof typeof FRACTION_BY_MODE;

// The fill tells the user how long to hold, so it also runs under Reduce Motion. The rotation and
// the transitions follow the system setting.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const ROTATION_TIMING = { duration: 900, easing: Easing.linear };
const TRANSITION_TIMING = { duration: 180 };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ mode }: { mode: RingMode }) {
  const { colors } = useTheme();
  const fraction = useSharedValue(0);
  const turnCount = useSharedValue(0);

  useEffect(() => {
    if (mode === 'filling') fraction.set(0);
    fraction.set(
      withTiming(FRACTION_BY_MODE[mode], mode === 'filling' ? FILL_TIMING : TRANSITION_TIMING),
    );
    turnCount.set(mode === 'spinning' ? withRepeat(withTiming(1, ROTATION_TIMING), -1) : 0);
  }, [mode, fraction, turnCount]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnCount.get() * 360 - 90}deg` }],
  }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
    // The round cap of an empty arc would be drawn as a dot.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.keyCardText} strokeOpacity={0.2} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={colors.keyCardProgress}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap="round"
          animatedProps={arcProps}
        />
      </Svg>
    </Animated.View>
  );
}
