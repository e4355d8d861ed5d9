import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, FieldButton, Sheet } from '../components/ui';
import { useTranslation } from '../context/LanguageContext';
import type { DateTimeInputProps } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useCalendarFormatter } from '../hooks/useDateFormatter';
import { LANGUAGE_TAGS } from '../utils/dateTimeFormat';

// The pickers run in UTC, so that the device's time zone cannot shift a value.
const MODES = {
  date: {
    icon: CalendarDays,
    iosDisplay: 'inline',
    parseValue: (value: string) =>
      new Date(`${value || lightFormat(new Date(), 'yyyy-MM-dd')}T12:00:00Z`),
    serializeValue: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    icon: Clock,
    iosDisplay: 'spinner',
    parseValue: (value: string) => new Date(`2000-01-01T${value || '12:00'}:00Z`),
    serializeValue: (date: Date) => date.toISOString().slice(11, 16),
  },
} as const;

/** Opens the system's dialog on Android, and a sheet with the system's picker on iOS. */
export function NativeDateTimeInput({
  mode,
  value,
  onChange,
  minimumDate,
  ...buttonProps
}: DateTimeInputProps) {
  const { t, locale } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatFullDate } = useCalendarFormatter();
  const [draft, setDraft] = useState<Date>();
  const { icon, iosDisplay, parseValue, serializeValue } = MODES[mode];
  const formatValue = mode === 'date' ? formatFullDate : String;
  const pickerOptions = {
    mode,
    timeZoneName: 'UTC',
    minimumDate: minimumDate ? new Date(minimumDate) : undefined,
  };

  function commitValue(date: Date) {
    setDraft(undefined);
    onChange(serializeValue(date));
  }

  function openPicker() {
    const initialDate = parseValue(minimumDate && value < minimumDate ? minimumDate : value);
    if (Platform.OS !== 'android') return setDraft(initialDate);
    DateTimePickerAndroid.open({
      ...pickerOptions,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => commitValue(date),
    });
  }

  return (
    <>
      <FieldButton
        valueText={value ? formatValue(value) : undefined}
        icon={icon}
        onPress={openPicker}
        {...buttonProps}
      />
      {draft && (
        <Sheet
          title={buttonProps.label}
          scrollable={false}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('common.done')} onPress={() => commitValue(draft)} />}
        >
          <DateTimePicker
            {...pickerOptions}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
            display={iosDisplay}
            locale={LANGUAGE_TAGS[locale]}
            accentColor={colors.accent}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
