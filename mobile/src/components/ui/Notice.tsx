import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme';
import { useFillStyle } from './FillContext';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  info: { icon: Info, color: 'secondaryText' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  variant?: keyof typeof VARIANTS;
}

/** An inline message. Every variant except `info` is announced to screen readers. */
export function Notice({ message, variant = 'info' }: NoticeProps) {
  const fillStyle = useFillStyle();
  const isAnnounced = variant !== 'info';
  useAnnouncement(isAnnounced ? message : undefined);
  if (!message) return null;
  const { icon, color } = VARIANTS[variant];
  return (
    <View role={isAnnounced ? 'alert' : undefined} style={[styles.notice, fillStyle]}>
      <Icon icon={icon} color={color} size={20} />
      <Text variant="secondary" color={color} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm, borderRadius: radii.field },
  text: { flex: 1, fontWeight: '500' },
});
