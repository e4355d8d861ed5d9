import { emailSchema, type Stay, type StayCreate } from '@stayfob/contracts';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormSelectField, FormTextField } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { LANGUAGE_OPTIONS } from '../../locales';

export function StayGuestFields({ stay }: { stay?: Stay }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<StayCreate>();
  const editState = stay?.status === 'booked' ? 'editable' : 'readOnly';
  const emailState = stay ? editState : 'new';
  // Autofill is off because it would offer the staff member's own details.
  return (
    <>
      <FormTextField
        control={control}
        name="guest_email"
        label={t('staffStays.form.email')}
        hint={t(`staffStays.form.emailHint.${emailState}`)}
        readOnly={emailState === 'readOnly'}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('surname')}
      />
      <FormTextField
        control={control}
        name="surname"
        label={t('staffStays.form.surname')}
        hint={emailState === 'readOnly' ? undefined : t('staffStays.form.surnameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

/** Rendered only if saving sends a booking e-mail: for a new stay or a new address. */
export function EmailLanguageField({ stay }: { stay?: Stay }) {
  const { t } = useTranslation();
  const { control } = useFormContext<StayCreate>();
  const email = useWatch({ control, name: 'guest_email' });
  if (stay && emailSchema.safeParse(email).data === stay.guest_email) return null;
  return (
    <FormSelectField
      control={control}
      name="locale"
      label={t('staffStays.form.language')}
      hint={t('staffStays.form.languageHint')}
      options={LANGUAGE_OPTIONS}
    />
  );
}
