import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';

interface SpinnerProps {
  color?: ColorName;
  /** Without a label the spinner is hidden from screen readers. */
  label?: string;
}

export function Spinner({ color = 'accent', label }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={label} aria-hidden={!label} />;
}
