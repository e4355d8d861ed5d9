import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { typography, type ColorName, type TextVariant } from '../../theme';

/** Large type scales less than body text, as in the platforms' own type ramps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  figure: 1.5,
  heading: 1.8,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
