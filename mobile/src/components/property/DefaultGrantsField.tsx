import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../context/LanguageContext';
import { FormChipField, Notice } from '../ui';
import type { FormBinding } from '../ui/useFormField';

interface DefaultGrantsFieldProps {
  label: string;
  /** The areas in a room type's form, or the room types in an area's form. */
  records: readonly { id: string; name: string }[];
  emptyHint: string;
}

export function DefaultGrantsField<Values extends FieldValues, Output>({
  records,
  emptyHint,
  ...fieldProps
}: DefaultGrantsFieldProps & FormBinding<Values, Output>) {
  const { t } = useTranslation();
  if (records.length === 0) return <Notice message={emptyHint} />;
  return (
    <FormChipField
      {...fieldProps}
      multiple
      options={records.map(({ id, name }) => ({ value: id, label: name }))}
      hint={t('staff.roomTypes.grantsHint')}
    />
  );
}
