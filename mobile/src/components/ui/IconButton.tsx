import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, type ColorName } from '../../theme';
import { useFillStyle } from './FillContext';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: 'primary' | 'secondary' | 'plain';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color = variant === 'primary' ? 'onAccent' : 'text',
  size = sizes.touchTarget,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const variantStyles = { primary: styles.primary, secondary: useFillStyle(), plain: null };
  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, variantStyles[variant], { width: size, height: size }, style]}
      {...props}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  primary: { backgroundColor: colors.accent },
}));
