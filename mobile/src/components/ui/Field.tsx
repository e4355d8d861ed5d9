import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../theme';
import { useFillStyle } from './FillContext';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

/** A visible label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={useStyles().field}>
      {/* The control has the same accessible name. */}
      <Text aria-hidden variant="secondaryStrong" color="secondaryText">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** The box that every input shares. */
export function useInputBoxStyle({ invalid, focused }: { invalid?: boolean; focused?: boolean }) {
  const styles = useStyles();
  return [styles.box, useFillStyle(), focused && styles.focused, invalid && styles.invalid];
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xxs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
