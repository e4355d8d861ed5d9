import {
  stayUpdateSchema,
  type LocalTime,
  type Stay,
  type StayUpdate,
  type ValueRange,
} from '@stayfob/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { staysApi } from '../../api/staysApi';
import { Card, FieldError, FormSheet, ListItem, showToast, Stepper } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { useStayMutation } from '../../hooks/useStayMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { addDays, countDays } from '../../utils/localDate';

const EXTRA_NIGHT_RANGE: ValueRange = { min: 1, max: 365, step: 1 };

interface ExtensionSheetProps {
  stay: Stay;
  checkoutTime: LocalTime;
  onClose: () => void;
}

export function ExtensionSheet({ stay, checkoutTime, onClose }: ExtensionSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useCalendarFormatter();
  const [initialEndDate] = useState(stay.ends_on);
  const form = useZodForm(stayUpdateSchema, {
    ends_on: addDays(initialEndDate, EXTRA_NIGHT_RANGE.min),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'ends_on' });
  const { mutateAsync: updateStay } = useStayMutation(stay.id, (update: StayUpdate) =>
    staysApi.updateStay(stay.id, update),
  );
  const endDate = field.value ?? initialEndDate;
  const time = `${formatDate(endDate)}, ${checkoutTime}`;
  const label = t('staffStays.extend.extraNights');

  return (
    <FormSheet
      title={t('staffStays.extend.title')}
      form={form}
      submitLabel={t('staffStays.extend.title')}
      onSubmit={async (update) => {
        await updateStay(update);
        showToast(t('staffStays.extend.done', { time }));
      }}
      onClose={onClose}
    >
      <Card>
        <ListItem
          title={label}
          action={
            <Stepper
              label={label}
              range={EXTRA_NIGHT_RANGE}
              value={countDays(initialEndDate, endDate)}
              onChange={(nightCount) => field.onChange(addDays(initialEndDate, nightCount))}
            />
          }
        />
        <ListItem icon={KeyRound} title={time} subtitle={t('staffStays.extend.newCheckOut')} />
      </Card>
      <FieldError message={fieldState.error?.message} />
    </FormSheet>
  );
}
