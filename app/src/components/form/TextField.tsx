import { useRef } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useField, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  aside,
  ...box
}: FieldProps<Values, FieldPathByValue<Values, string | null | undefined>, Parsed> &
  TextBoxProps & { hint?: string; aside?: string }) {
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  const textInput = useRef<TextInput>(null);
  return (
    <InputFrame ref={ref} textInput={textInput} label={box.label} aside={aside} hint={hint} error={error}>
      <TextBox
        {...box}
        ref={textInput}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={error !== undefined}
      />
    </InputFrame>
  );
}
