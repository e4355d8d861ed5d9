import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import type { ChoiceProps, OptionValue } from './options';
import { OptionSheet } from './OptionSheet';

export type SelectFieldProps<Value extends OptionValue> = FieldProps & ChoiceProps<Value>;

export function SelectField<Value extends OptionValue>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  ...buttonProps
}: SelectFieldProps<Value>) {
  const sheet = useDisclosure();
  return (
    <>
      <Field label={label} hint={hint} error={error}>
        <FieldButton
          label={label}
          valueText={options.find((option) => option.value === value)?.label}
          icon={ChevronDown}
          invalid={Boolean(error)}
          onPress={sheet.open}
          {...buttonProps}
        />
      </Field>
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
