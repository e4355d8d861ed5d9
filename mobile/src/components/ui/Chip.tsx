import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { useFillStyle } from './FillContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  selected?: boolean;
  trailingIcon?: LucideIcon;
}

/** With the role `radio` or `checkbox`, `selected` is also the checked state. */
export function Chip({ label, selected = false, trailingIcon, ...props }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';
  const isCheckable = props.role === 'radio' || props.role === 'checkbox';
  return (
    <Touchable aria-checked={isCheckable ? selected : undefined} style={styles.target} {...props}>
      <View style={[styles.pill, useFillStyle(), selected && styles.selected]}>
        <Text variant="secondary" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1, fontWeight: '500' },
}));
