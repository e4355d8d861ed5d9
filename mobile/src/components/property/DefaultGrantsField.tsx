import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { Checkbox, Field, Notice } from '../ui';
import { useFormField, type FormBinding } from '../ui/useFormField';

interface DefaultGrantsFieldProps {
  label: string;
  /** The areas in a room type's form, or the room types in an area's form. */
  records: readonly { id: string; name: string }[];
  emptyHint: string;
}

export function DefaultGrantsField<Values extends FieldValues, Output>({
  label,
  records,
  emptyHint,
  ...binding
}: DefaultGrantsFieldProps & FormBinding<Values, Output>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(binding);
  const selectedIds = new Set<string>(value);
  // Derived from `records`, which also drops the id of a record deleted in the meantime.
  const setSelected = (changedId: string, isSelected: boolean) =>
    onChange(
      records
        .map(({ id }) => id)
        .filter((id) => (id === changedId ? isSelected : selectedIds.has(id))),
    );

  if (records.length === 0) return <Notice message={emptyHint} />;
  return (
    <Field label={label} hint={t('staff.roomTypes.grantsHint')} error={error}>
      <View role="group" aria-label={label}>
        {records.map(({ id, name }) => (
          <Checkbox
            key={id}
            label={name}
            value={selectedIds.has(id)}
            onChange={(isSelected) => setSelected(id, isSelected)}
          />
        ))}
      </View>
    </Field>
  );
}
