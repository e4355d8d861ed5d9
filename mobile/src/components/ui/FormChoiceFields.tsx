import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from './Checkbox';
import { ChipGroup } from './ChipGroup';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { Field, FieldError, type FieldProps } from './Field';
import { ListItem } from './ListItem';
import type { ChoiceProps, OptionValue } from './options';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Stepper, type StepperProps } from './Stepper';
import type { SwitchProps } from './Switch';
import { useFormField, type BoundProps } from './useFormField';

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<OptionValue>, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return <SelectField<OptionValue> value={value} onChange={onChange} error={error} {...props} />;
}

/** The form value is `YYYY-MM-DD` for `mode="date"` and `HH:MM` for `mode="time"`. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateTimeFieldProps, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return <DateTimeField value={value ?? ''} onChange={onChange} error={error} {...props} />;
}

interface ChipFieldProps<Value extends OptionValue> extends FieldProps, ChoiceProps<Value> {
  /** Replaces the update of the form value, for a choice that also changes other fields. */
  onSelect?: (value: Value) => void;
}

export function FormChipField<Values extends FieldValues, Output, Value extends OptionValue>({
  control,
  name,
  hint,
  onSelect,
  ...props
}: BoundProps<ChipFieldProps<Value>, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChipGroup<Value> value={value} onChange={onSelect ?? onChange} {...props} />
    </Field>
  );
}

/** A row with the label at its start and the stepper at its end. */
export function FormStepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<StepperProps, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <ListItem
      title={props.label}
      subtitle={error}
      subtitleColor="danger"
      action={<Stepper value={value ?? props.range.min} onChange={onChange} {...props} />}
    />
  );
}

export function FormCheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchProps, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <View>
      <Checkbox value={Boolean(value)} onChange={onChange} {...props} />
      <FieldError message={error} />
    </View>
  );
}
