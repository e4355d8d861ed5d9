import type { OpeningHours, Weekday } from '@stayfob/contracts';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Card, Field, ListItem } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { describeDayHours, WEEKDAYS_FROM_MONDAY } from '../../utils/openingHoursText';
import { DayHoursSheet } from './DayHoursSheet';

interface HoursEditorProps {
  value: OpeningHours;
  onChange: (hours: OpeningHours) => void;
}

export function HoursEditor({ value: hours, onChange }: HoursEditorProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useCalendarFormatter();
  const [selectedWeekday, setSelectedWeekday] = useState<Weekday>();
  return (
    <>
      <Field label={t('access.hours.week')}>
        <Card role="group" aria-label={t('access.hours.week')}>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <ListItem
              key={weekday}
              title={formatWeekday(weekday)}
              value={describeDayHours(hours[weekday], t).join('\n')}
              onPress={() => {
                Keyboard.dismiss();
                setSelectedWeekday(weekday);
              }}
            />
          ))}
        </Card>
      </Field>
      {selectedWeekday && (
        <DayHoursSheet
          hours={hours}
          weekday={selectedWeekday}
          onChange={onChange}
          onClose={() => setSelectedWeekday(undefined)}
        />
      )}
    </>
  );
}
