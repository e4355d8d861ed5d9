import { useServices, type DateTimeInputProps } from '../../context/ServicesContext';
import { Field, type FieldProps } from './Field';

export type DateTimeFieldProps = FieldProps & Omit<DateTimeInputProps, 'invalid'>;

export function DateTimeField({ hint, error, ...inputProps }: DateTimeFieldProps) {
  const { DateTimeInput } = useServices();
  return (
    <Field label={inputProps.label} hint={hint} error={error}>
      <DateTimeInput invalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
