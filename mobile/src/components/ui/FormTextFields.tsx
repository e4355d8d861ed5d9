import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { parseInteger } from '../../utils/parseInteger';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField, type BoundProps } from './useFormField';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { value, onChange, onBlur, ref, error } = useFormField({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

// The numeric keypads of iOS have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The form value is a number, null while the text is empty, or NaN if it is not an integer. */
export function FormIntegerField<Values extends FieldValues, Output>({
  control,
  name,
  signed,
  ...props
}: BoundProps<TextFieldProps & { signed?: boolean }, Values, Output>) {
  const { value, onChange, onBlur, ref, error } = useFormField({ control, name });
  const [typedText, setTypedText] = useState('');
  const isTypedValue = Object.is(parseInteger(typedText), value ?? null);
  return (
    <TextField
      ref={ref}
      value={isTypedValue ? typedText : String(value ?? '')}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseInteger(text));
      }}
      onBlur={onBlur}
      error={error}
      keyboardType={signed ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
      autoCorrect={false}
      {...props}
    />
  );
}
