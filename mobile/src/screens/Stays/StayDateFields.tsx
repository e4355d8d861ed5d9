import { dateSchema, DEFAULT_CHECKIN_TIME, type Hotel, type StayCreate } from '@stayfob/contracts';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { DateTimeField, FormDateTimeField, Notice } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useHotelDate } from '../../hooks/useServerClock';
import { addDays, countDays } from '../../utils/localDate';

const isDate = (text: string) => dateSchema.safeParse(text).success;

export function StayDateFields({ hotel }: { hotel: Hotel }) {
  const { t } = useTranslation();
  const today = useHotelDate(hotel.timezone);
  const { control, setValue } = useFormContext<StayCreate>();
  const start = useController({ control, name: 'starts_on', rules: { deps: 'ends_on' } });
  const startsOn = start.field.value;
  const endsOn = useWatch({ control, name: 'ends_on' });
  const isValidRange = isDate(startsOn) && isDate(endsOn) && endsOn > startsOn;

  function changeStartDate(date: string) {
    if (isDate(date) && endsOn <= date)
      setValue('ends_on', addDays(date, 1), { shouldDirty: true });
    start.field.onChange(date);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('staffStays.form.startsOn')}
        hint={t('staffStays.form.startsOnHint', {
          time: hotel.checkin_time ?? DEFAULT_CHECKIN_TIME,
        })}
        value={startsOn}
        error={start.fieldState.error?.message}
        onChange={changeStartDate}
      />
      <FormDateTimeField
        control={control}
        name="ends_on"
        mode="date"
        label={t('staffStays.form.endsOn')}
        minimumDate={isDate(startsOn) ? addDays(startsOn, 1) : undefined}
        hint={
          isValidRange
            ? t('staffStays.form.endsOnHint', {
                nights: t('stay.nightCount', { count: countDays(startsOn, endsOn) }),
                time: hotel.checkout_time,
              })
            : undefined
        }
      />
      {isValidRange && endsOn < today && (
        <Notice variant="warning" message={t('staffStays.form.pastDates')} />
      )}
    </>
  );
}
