import { fieldCodeOf } from '@releve/core';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldRef } from './InputFrame';

export interface FieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
}

/** One field of a form, with its error put into words. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Parsed>(
  props: FieldProps<Values, Name, Parsed>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  return { ...field, error: fieldState.error && t(`fields.${fieldCodeOf(fieldState.error.message)}`) };
}

interface Binding<Value> {
  ref: FieldRef;
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Ties a controlled input to a form. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>, Parsed>({
  children,
  ...props
}: FieldProps<Values, Name, Parsed> & {
  children: (input: Binding<FieldPathValue<Values, Name>>) => ReactNode;
}) {
  const { ref, value, onChange, onBlur, error } = useField(props);
  // A choice is complete as soon as it is made, so it is checked at once, like a text that has been left.
  const choose = (chosen: FieldPathValue<Values, Name>) => {
    onChange(chosen);
    onBlur();
  };
  return children({ ref, value, onChange: choose, error });
}
