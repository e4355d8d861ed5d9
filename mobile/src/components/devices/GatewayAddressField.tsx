import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../context/LanguageContext';
import { FormTextField } from '../ui';
import type { FormBinding } from '../ui/useFormField';

export function GatewayAddressField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...binding}
      label={t('staff.devices.address')}
      hint={t('staff.devices.addressHint')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
