import type { Stay } from '@stayfob/contracts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { useOpenStay } from '../../hooks/useOpenStay';
import { sizes, spacing } from '../../theme';
import { StayStatusBadge } from './StayStatusBadge';

interface StayItemProps {
  stay: Stay;
  /** For search results, which may match on the e-mail address alone. */
  showEmail?: boolean;
}

/** Not a ListItem: the dates need the full width, below the badge. */
export const StayItem = memo(function StayItem({ stay, showEmail }: StayItemProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useCalendarFormatter();
  const openStay = useOpenStay();
  const room = stay.room_number
    ? t('access.roomNumber', { room: stay.room_number })
    : stay.room_type_name;
  return (
    <Touchable onPress={() => openStay(stay)} style={styles.item}>
      <View style={styles.line}>
        <Text numberOfLines={2} style={styles.text}>
          {stay.surname}
        </Text>
        <StayStatusBadge status={stay.status} />
      </View>
      <View style={styles.line}>
        <Text variant="secondary" style={styles.text}>
          {formatDateRange(stay.starts_on, stay.ends_on)}
        </Text>
        <Text variant="secondary" numberOfLines={1} style={styles.text}>
          {room}
        </Text>
      </View>
      {showEmail && (
        <Text variant="secondary" numberOfLines={1}>
          {stay.guest_email}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { gap: 2, minHeight: sizes.row, paddingVertical: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  text: { flexShrink: 1 },
});
