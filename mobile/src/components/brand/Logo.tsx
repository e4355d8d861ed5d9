import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** A hotel key fob on its ring, on a rounded square of the key card's colour. */
export function Logo({ size }: { size: number | `${number}%` }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ height: size, aspectRatio: 1 }}>
      <Svg width="100%" height="100%" viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={colors.keyCard} />
        <G transform="rotate(35 48 48)">
          <Circle cx={48} cy={22} r={11} fill="none" stroke={colors.keyCardText} strokeWidth={3} />
          <Path
            d="M40.5 28.5Q42 25 45.5 25h5Q54 25 55.5 28.5L66 52q1.7 4 0 8L55.5 83.5Q54 87 50.5 87h-5Q42 87 40.5 83.5L30 60q-1.7-4 0-8Z"
            fill={colors.keyCardProgress}
          />
          <Circle cx={48} cy={33} r={3.4} fill={colors.keyCard} />
          <Path
            d="M48 33a11 11 0 0 0 11-11"
            fill="none"
            stroke={colors.keyCardText}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Path d="M45.4 58.4a6 6 0 1 1 5.2 0L52.5 69h-9Z" fill={colors.keyCard} />
        </G>
      </Svg>
    </View>
  );
}
