import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconBadge, Text, Touchable } from '../../components/ui';
import { spacing, type ColorName } from '../../theme';

interface CountTileProps {
  icon: LucideIcon;
  label: string;
  period: string;
  count: number;
  /** The colour of the icon and the count while `count` is above 0. */
  alertColor?: ColorName;
  onPress: () => void;
}

export function CountTile({ icon, label, period, count, alertColor, onPress }: CountTileProps) {
  const color = count > 0 ? alertColor : undefined;
  return (
    <Touchable aria-label={`${label}, ${period}: ${count}`} onPress={onPress} style={styles.fill}>
      <Card variant="content" style={styles.fill}>
        <View style={styles.header}>
          <IconBadge icon={icon} color={color} />
          <Icon icon={ChevronRight} size={18} />
        </View>
        <View>
          <Text variant="title" color={color} style={styles.count}>
            {count}
          </Text>
          <Text variant="secondaryStrong">{label}</Text>
          <Text variant="secondary">{period}</Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  count: { marginBottom: spacing.xxs },
});
