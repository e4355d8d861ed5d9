import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card, Columns, Icon, IconBadge, Skeleton, Text, Touchable } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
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

export function CountSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="60%" height={20} />
      <Columns>
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} height={162} />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  skeleton: { gap: spacing.sm },
  count: { marginBottom: spacing.xxs },
});
