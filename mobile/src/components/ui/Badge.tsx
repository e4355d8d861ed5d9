import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ColorName } from '../../theme';
import { useFillStyle } from './FillContext';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
}

export function Badge({ label, color = 'secondaryText' }: BadgeProps) {
  return (
    <View style={[styles.badge, useFillStyle()]}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xxs + 1, borderRadius: radii.card },
});
