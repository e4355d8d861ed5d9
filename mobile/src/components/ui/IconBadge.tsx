import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { useFillStyle } from './FillContext';
import { Icon, type IconProps } from './Icon';

/** An icon in a circle of diameter `size`. */
export function IconBadge({ icon, color = 'accent', size = 40 }: IconProps) {
  return (
    <View style={[styles.circle, useFillStyle(), { width: size, height: size }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
