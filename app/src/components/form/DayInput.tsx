import type { Day } from '@releve/core';
import { InputFrame, type InputProps } from './InputFrame';
import { PickerBox } from './PickerBox';

/** A calendar day, or an empty text until one is chosen. */
export function DayInput({ ref, hint, error, ...box }: InputProps<Day> & { min?: Day; max?: Day }) {
  return (
    <InputFrame ref={ref} label={box.label} hint={hint} error={error}>
      <PickerBox {...box} mode="date" invalid={error !== undefined} />
    </InputFrame>
  );
}
