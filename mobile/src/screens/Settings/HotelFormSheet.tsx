import { DEFAULT_CHECKIN_TIME, hotelCreateSchema, type Hotel } from '@stayfob/contracts';
import { useMemo } from 'react';
import { useFormState } from 'react-hook-form';
import { hotelApi } from '../../api/hotelApi';
import {
  Columns,
  FormDateTimeField,
  FormSelectField,
  FormSheet,
  FormTextField,
  Notice,
} from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { usePropertyWrite } from '../../hooks/usePropertyWrite';
import { useZodForm } from '../../hooks/useZodForm';
import { getChangedFields } from '../../utils/changedFields';
import { listTimeZones } from './timeZones';

export function HotelFormSheet({ hotel, onClose }: { hotel: Hotel; onClose: () => void }) {
  const { t } = useTranslation();
  const { saveRecord } = usePropertyWrite();
  const form = useZodForm(hotelCreateSchema, {
    name: hotel.name,
    timezone: hotel.timezone,
    checkin_time: hotel.checkin_time ?? DEFAULT_CHECKIN_TIME,
    checkout_time: hotel.checkout_time,
    phone: hotel.phone ?? '',
    terms: hotel.terms ?? '',
  });
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const timeZoneOptions = useMemo(
    () =>
      [...new Set([hotel.timezone, ...listTimeZones()])].map((value) => ({
        value,
        label: value.replaceAll('_', ' '),
      })),
    [hotel.timezone],
  );

  return (
    <FormSheet
      title={t('staff.hotel.title')}
      form={form}
      onSubmit={(values) =>
        saveRecord(hotelApi.updateHotel(getChangedFields(form.initialOutput, values)))
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('staff.hotel.name')}
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="timezone"
        label={t('staff.hotel.timeZone')}
        options={timeZoneOptions}
      />
      <Columns>
        <FormDateTimeField
          control={control}
          name="checkin_time"
          mode="time"
          label={t('staff.hotel.checkInTime')}
        />
        <FormDateTimeField
          control={control}
          name="checkout_time"
          mode="time"
          label={t('staff.hotel.checkOutTime')}
        />
      </Columns>
      {(dirtyFields.timezone || dirtyFields.checkout_time) && (
        <Notice variant="warning" message={t('staff.hotel.timeWarning')} />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('staff.hotel.phone')}
        hint={t('staff.hotel.phoneHint')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="terms"
        label={t('staff.hotel.terms')}
        hint={t('staff.hotel.termsHint')}
        multiline
      />
    </FormSheet>
  );
}
