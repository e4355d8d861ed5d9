import {
  checkInRequestSchema,
  GUEST_COUNT_RANGE,
  type Booking,
  type ClaimRequest,
} from '@stayfob/contracts';
import { z } from 'zod';
import { HelpItem } from '../../components/access/HelpItem';
import {
  Button,
  Card,
  FormCheckboxField,
  FormStepperField,
  Notice,
  ScrollIntoView,
  Text,
} from '../../components/ui';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { useBookingErrorMessage } from '../../hooks/useBookingErrorMessage';
import { useCheckIn } from '../../hooks/useGuestStayMutations';
import { useZodForm } from '../../hooks/useZodForm';
import { HotelTerms } from './HotelTerms';

// The input type is boolean, because the checkbox starts unchecked.
const checkInFormSchema = checkInRequestSchema.extend({
  terms_accepted: z.boolean().pipe(checkInRequestSchema.shape.terms_accepted),
});

interface CheckInFormProps {
  booking: Booking;
  claim: ClaimRequest;
  /** True before `checkin_opens_at` and from `access_ends_at` on. */
  isClosed: boolean;
}

export function CheckInForm({ booking, claim, isClosed }: CheckInFormProps) {
  const { hotel } = booking;
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const { mutate: checkIn, isPending, error } = useCheckIn(booking.id);
  const errorMessage = useBookingErrorMessage(error, hotel.timezone);
  const form = useZodForm(checkInFormSchema, {
    ...claim,
    guests: booking.guests,
    terms_accepted: false,
  });
  const submitForm = form.handleSubmit((request) => checkIn(request));

  return (
    <>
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
      <Text variant="secondary" align="center">
        {t('stay.checkIn.otherPhones')}
      </Text>
      {errorMessage && !isClosed ? (
        <ScrollIntoView>
          <Notice variant="error" message={errorMessage} />
        </ScrollIntoView>
      ) : null}
      <Button
        label={t('stay.checkIn.action')}
        loading={isPending}
        disabled={!isConnected || isClosed}
        onPress={() => void submitForm()}
      />
      {isClosed || errorMessage ? (
        <Card>
          <HelpItem hotel={hotel} title={t('stay.checkIn.needHelp')} />
        </Card>
      ) : null}
    </>
  );
}
