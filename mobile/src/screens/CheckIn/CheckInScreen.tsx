import { checkInRequestSchema, GUEST_COUNT_RANGE, type Booking } from '@stayfob/contracts';
import { useEffect } from 'react';
import { z } from 'zod';
import { HelpItem } from '../../components/access/HelpItem';
import {
  Button,
  Card,
  FormCheckboxField,
  FormStepperField,
  Notice,
  Screen,
  Text,
} from '../../components/ui';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { useBookingErrorMessage } from '../../hooks/useBookingErrorMessage';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useGuestStay } from '../../hooks/useGuestStay';
import { useCheckIn } from '../../hooks/useGuestStayMutations';
import { useHasPassed } from '../../hooks/useServerClock';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { BookingSummary } from './BookingSummary';
import { HotelTerms } from './HotelTerms';

// The input type is boolean, because the checkbox starts unchecked.
const checkInFormSchema = checkInRequestSchema.extend({
  terms_accepted: z.boolean().pipe(checkInRequestSchema.shape.terms_accepted),
});

/** Returns why check-in is closed at the server's current time, or undefined while it is open. */
function useClosedMessage({ hotel, checkin_opens_at, access_ends_at }: Booking) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter(hotel.timezone);
  const hasOpened = useHasPassed(checkin_opens_at);
  const hasEnded = useHasPassed(access_ends_at);
  if (hasEnded) return t('errors.reasons.expired');
  return hasOpened
    ? undefined
    : t('errors.checkInOpens', { time: formatDateTime(checkin_opens_at) });
}

export function CheckInScreen({ navigation, route }: StackScreenProps<'CheckIn'>) {
  const { booking, claim } = route.params;
  const { hotel } = booking;
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const { mutate: checkIn, isPending, error } = useCheckIn(booking.id);
  const errorMessage = useBookingErrorMessage(error, hotel.timezone);
  const closedMessage = useClosedMessage(booking);
  const form = useZodForm(checkInFormSchema, {
    ...claim,
    guests: booking.guests,
    terms_accepted: false,
  });
  const submitForm = form.handleSubmit((request) => checkIn(request));

  // The stay, not the response, ends this screen: the response to a check-in can be lost.
  const isCheckedIn = useGuestStay().data?.id === booking.id;
  useEffect(() => {
    if (isCheckedIn) navigation.popTo('GuestTabs', { screen: 'Room' });
  }, [isCheckedIn, navigation]);

  return (
    <Screen title={t('stay.checkIn.title')}>
      <Notice variant="warning" message={closedMessage} />
      <BookingSummary booking={booking} />
      <Card>
        <FormStepperField
          control={form.control}
          name="guests"
          label={t('stay.checkIn.guests')}
          range={GUEST_COUNT_RANGE}
        />
        <HotelTerms terms={hotel.terms} />
        <FormCheckboxField
          control={form.control}
          name="terms_accepted"
          label={t('stay.checkIn.acceptTerms')}
        />
      </Card>
      {!closedMessage && <Notice variant="error" message={errorMessage} />}
      <Button
        label={t('stay.checkIn.action')}
        loading={isPending}
        disabled={!isConnected || Boolean(closedMessage)}
        onPress={() => void submitForm()}
      />
      <Text variant="secondary" align="center">
        {t('stay.checkIn.otherPhones')}
      </Text>
      {closedMessage || errorMessage ? (
        <Card>
          <HelpItem hotel={hotel} title={t('stay.checkIn.needHelp')} />
        </Card>
      ) : null}
    </Screen>
  );
}
