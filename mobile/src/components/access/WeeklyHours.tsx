import type { LocalDate, OpeningHours } from '@stayfob/contracts';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme';
import { describeDayHours, getWeekday, WEEKDAYS_FROM_MONDAY } from '../../utils/openingHoursText';
import { Card, Text } from '../ui';

export function WeeklyHours({ hours, today }: { hours: OpeningHours; today: LocalDate }) {
  const { t } = useTranslation();
  const { formatWeekday } = useCalendarFormatter();
  return (
    <Card>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isToday = weekday === getWeekday(today);
        const variant = isToday ? 'bodyStrong' : 'body';
        return (
          <View key={weekday} accessible style={styles.row}>
            <View>
              <Text variant={variant}>{formatWeekday(weekday)}</Text>
              {isToday && (
                <Text variant="captionStrong" color="accent">
                  {t('common.today')}
                </Text>
              )}
            </View>
            <Text
              variant={variant}
              color={hours[weekday]?.length ? 'text' : 'secondaryText'}
              align="right"
              style={styles.hours}
            >
              {describeDayHours(hours[weekday], t).join('\n')}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  hours: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
