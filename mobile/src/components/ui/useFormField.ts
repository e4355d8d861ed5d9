import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The props of a control, without those that the form supplies. */
export type BoundProps<Props, Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: FormBinding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error?.message };
}
