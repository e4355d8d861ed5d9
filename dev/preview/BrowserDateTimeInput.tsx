import { useInputBoxStyle } from '@stayfob/mobile/src/components/ui';
import type { DateTimeInputProps } from '@stayfob/mobile/src/context/ServicesContext';
import { useTheme } from '@stayfob/mobile/src/context/ThemeContext';
import { typography } from '@stayfob/mobile/src/theme';
import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';

export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useInputBoxStyle({ invalid: props.invalid, focused })}>
      <input
        type={props.mode}
        aria-label={props.label}
        aria-invalid={props.invalid}
        value={props.value}
        min={props.minimumDate}
        // Without `max`, Chromium reserves the width of a six-digit year.
        max={props.mode === 'date' ? '9999-12-31' : undefined}
        disabled={props.disabled}
        onChange={(event) => props.onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...inputStyle,
          color: props.disabled ? colors.secondaryText : colors.text,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.body.fontSize,
};
