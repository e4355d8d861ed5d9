import { MAX_INTERVALS_PER_DAY, type OpeningHours, type Weekday } from '@stayfob/contracts';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Columns,
  FormCheckboxField,
  FormDateTimeField,
  FormSheet,
  IconButton,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { useZodForm } from '../../hooks/useZodForm';
import { spacing } from '../../theme';
import {
  applyDayHours,
  createDayHoursValues,
  DAY_MODES,
  dayHoursSchema,
  isOvernight,
} from './dayHoursForm';

interface DayHoursSheetProps {
  hours: OpeningHours;
  weekday: Weekday;
  onChange: (hours: OpeningHours) => void;
  onClose: () => void;
}

export function DayHoursSheet({ hours, weekday, onChange, onClose }: DayHoursSheetProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useCalendarFormatter();
  const form = useZodForm(dayHoursSchema, createDayHoursValues(hours[weekday]));
  const { control, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'intervals' });
  const [mode, intervals] = useWatch({ control, name: ['mode', 'intervals'] });

  // An error at `close` also depends on `open` and on `mode`.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, mode, intervals, trigger]);

  function renderInterval(key: string, index: number) {
    const label = t('staff.hours.interval', { number: index + 1 });
    const interval = intervals[index];
    return (
      <View key={key} role="group" aria-label={label} style={styles.interval}>
        {fields.length > 1 && (
          <View style={styles.intervalHeader}>
            <Text variant="bodyStrong">{label}</Text>
            <IconButton
              icon={Trash}
              variant="plain"
              color="danger"
              label={t('staff.hours.removeInterval', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        )}
        <Columns>
          {(['open', 'close'] as const).map((bound) => (
            <FormDateTimeField
              key={bound}
              control={control}
              name={`intervals.${index}.${bound}`}
              mode="time"
              label={t(`staff.hours.${bound}`)}
            />
          ))}
        </Columns>
        {interval && isOvernight(interval) && (
          <Text variant="secondary">{t('staff.hours.overnight', { time: interval.close })}</Text>
        )}
      </View>
    );
  }

  return (
    <FormSheet
      title={formatWeekday(weekday)}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={(dayHours) => Promise.resolve(onChange(applyDayHours(hours, weekday, dayHours)))}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('access.hours.week')}
        options={DAY_MODES.map((value) => ({
          value,
          label: t(value === 'intervals' ? 'staff.hours.intervals' : `access.hours.${value}`),
        }))}
        value={mode}
        onChange={(value) => form.setValue('mode', value, { shouldDirty: true })}
      />
      <FormCheckboxField control={control} name="appliesToAllDays" label={t('staff.hours.copy')} />
      {mode === 'intervals' && fields.map(({ id }, index) => renderInterval(id, index))}
      {mode === 'intervals' && fields.length < MAX_INTERVALS_PER_DAY && (
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t('staff.hours.addInterval')}
          onPress={() => append({ open: '', close: '' })}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  interval: { gap: spacing.xxs },
  intervalHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
