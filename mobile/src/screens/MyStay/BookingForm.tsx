import { claimRequestSchema } from '@stayfob/contracts';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  FormTextField,
  IconButton,
  Notice,
  ScrollIntoView,
} from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useBookingErrorMessage } from '../../hooks/useBookingErrorMessage';
import { useClaimBooking } from '../../hooks/useGuestStayMutations';
import { useZodForm } from '../../hooks/useZodForm';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { spacing } from '../../theme';
import { useBookingCodeSources } from './useBookingCodeSources';

export function BookingForm() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { mutate: claimBooking, isPending, error } = useClaimBooking();
  const errorMessage = useBookingErrorMessage(error);
  const form = useZodForm(claimRequestSchema, { booking_code: '', surname: '' });

  const { pasteCode, scanCode } = useBookingCodeSources((code) => {
    form.setValue('booking_code', code, { shouldValidate: true });
    if (!form.getValues('surname')) form.setFocus('surname');
  });

  const submitForm = form.handleSubmit((claim) => {
    // The return key also submits, and each request can count towards the lockout.
    if (isPending) return;
    Keyboard.dismiss();
    claimBooking(claim, {
      onSuccess: (booking) => navigation.navigate('CheckIn', { booking, claim }),
    });
  });

  return (
    <>
      <EmptyState
        icon={KeyRound}
        title={t('access.noStay.title')}
        message={t('stay.booking.instructions')}
      />
      <FormTextField
        control={form.control}
        name="booking_code"
        label={t('stay.booking.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('surname')}
        action={
          <>
            <IconButton
              variant="plain"
              color="accent"
              icon={ClipboardPaste}
              label={t('stay.booking.paste')}
              onPress={() => void pasteCode()}
            />
            {scanCode && (
              <IconButton
                variant="plain"
                color="accent"
                icon={ScanQrCode}
                label={t('stay.scan.title')}
                onPress={scanCode}
              />
            )}
          </>
        }
      />
      <FormTextField
        control={form.control}
        name="surname"
        label={t('stay.booking.surname')}
        autoCapitalize="words"
        autoComplete="family-name"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {errorMessage ? (
        <ScrollIntoView>
          <Notice variant="error" message={errorMessage} />
        </ScrollIntoView>
      ) : null}
      <Button
        label={t('stay.booking.find')}
        loading={isPending}
        onPress={() => void submitForm()}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.xs },
});
