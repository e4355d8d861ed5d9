import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing, type ColorName } from '../../theme';
import { useFillStyle } from './FillContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onAccent',
  plain: 'accent',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  /** Overrides the variant's colour of the label and icon. */
  color?: ColorName;
  icon?: LucideIcon;
  /** The size for a row: 44 high instead of 52. */
  compact?: boolean;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  color = LABEL_COLORS[variant],
  icon,
  compact,
  loading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const fillStyle = useFillStyle();
  const variantStyle = variant === 'secondary' ? fillStyle : styles[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, !compact && styles.large, variantStyle, style]}
      {...props}
    >
      {loading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 76,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  large: { minWidth: 140, minHeight: sizes.button, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  plain: { backgroundColor: 'transparent' },
  label: { flexShrink: 1 },
}));
