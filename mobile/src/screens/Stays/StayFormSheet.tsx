import {
  GUEST_COUNT_RANGE,
  stayCreateSchema,
  type Hotel,
  type Stay,
  type StayCreate,
} from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { staysApi } from '../../api/staysApi';
import { FormSheet, FormStepperField, QueryView, Sheet, showToast } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useOpenStay } from '../../hooks/useOpenStay';
import { useHotelDate } from '../../hooks/useServerClock';
import { useStayMutation } from '../../hooks/useStayMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { hotelQuery } from '../../queries/staffQueries';
import { addDays } from '../../utils/localDate';
import { RoomTypePrompt } from './RoomTypePrompt';
import { getStayChanges } from './stayChanges';
import { StayDateFields } from './StayDateFields';
import { EmailLanguageField, StayGuestFields } from './StayGuestFields';
import { StayRoomFields } from './StayRoomFields';

interface StayFormSheetProps {
  /** The stay to edit. Without it, the sheet creates a stay and opens its screen. */
  stay?: Stay;
  onClose: () => void;
}

interface StayFormProps extends StayFormSheetProps {
  title: string;
  hotel: Hotel;
}

function StayForm({ title, stay: currentStay, hotel, onClose }: StayFormProps) {
  const { t, locale } = useTranslation();
  const openStay = useOpenStay();
  const today = useHotelDate(hotel.timezone);
  // A live update must not add or remove fields during input.
  const [stay] = useState(currentStay);
  const form = useZodForm(stayCreateSchema, {
    guest_email: stay?.guest_email ?? '',
    surname: stay?.surname ?? '',
    starts_on: stay?.starts_on ?? today,
    ends_on: stay?.ends_on ?? addDays(today, 1),
    room_type_id: stay?.room_type_id ?? '',
    room_id: stay?.room_id ?? null,
    guests: stay?.guests ?? GUEST_COUNT_RANGE.min,
    locale,
  });

  const { mutateAsync: saveStay } = useStayMutation(stay?.id, (values: StayCreate) =>
    stay
      ? staysApi.updateStay(stay.id, getStayChanges(form.initialOutput, values))
      : staysApi.createStay(values),
  );

  async function submitStay(values: StayCreate) {
    const savedStay = await saveStay(values);
    const email = values.guest_email;
    const editResult = email === stay?.guest_email ? 'saved' : 'codeReissued';
    showToast(t(`staffStays.form.${stay ? editResult : 'created'}`, { email }));
    if (!stay) openStay(savedStay);
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={stay ? undefined : t('staffStays.form.create')}
      onSubmit={submitStay}
      onClose={onClose}
    >
      <RoomTypePrompt />
      <StayGuestFields stay={stay} />
      <StayDateFields hotel={hotel} />
      {stay?.status !== 'checked_in' && <StayRoomFields />}
      <FormStepperField
        control={form.control}
        name="guests"
        label={t('staffStays.form.guests')}
        range={GUEST_COUNT_RANGE}
      />
      <EmailLanguageField stay={stay} />
    </FormSheet>
  );
}

export function StayFormSheet(props: StayFormSheetProps) {
  const { t } = useTranslation();
  const hotel = useQuery(hotelQuery);
  const title = t(props.stay ? 'staffStays.edit' : 'staffStays.create');
  if (hotel.data) return <StayForm title={title} hotel={hotel.data} {...props} />;
  // The default dates need the hotel's time zone.
  return (
    <Sheet title={title} onClose={props.onClose}>
      <QueryView query={hotel}>{() => null}</QueryView>
    </Sheet>
  );
}
