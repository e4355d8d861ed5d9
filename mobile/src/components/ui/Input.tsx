import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing, typography } from '../../theme';
import { useInputBoxStyle } from './Field';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  icon?: LucideIcon;
  /** A control at the end of the box, such as a plain IconButton. */
  action?: ReactNode;
}

export function Input({ invalid, icon, action, onFocus, onBlur, style, ...props }: InputProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const color = props.readOnly ? colors.secondaryText : colors.text;
  return (
    <View style={useInputBoxStyle({ invalid, focused })}>
      {icon && <Icon icon={icon} color="secondaryText" size={20} />}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color }, style]}
        {...props}
      />
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
  action: { flexDirection: 'row', marginRight: -spacing.sm },
});
