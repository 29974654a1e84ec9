import { MINUTES_PER_DAY } from '@releve/core';
import { Duration } from 'luxon';
import { minuteText } from '@/utils/timeText';
import { InputFrame, type InputProps } from './InputFrame';
import { PickerBox } from './PickerBox';

/** A minute of the day, or null until one is chosen. The end of the day shows as 00:00. */
export function TimeInput({ value, onChange, ...frame }: InputProps<number | null>) {
  return (
    <InputFrame {...frame}>
      <PickerBox
        mode="time"
        label={frame.label}
        value={value === null ? '' : minuteText(value % MINUTES_PER_DAY)}
        onChange={(text) => onChange(text ? Duration.fromISOTime(text).as('minutes') : null)}
        invalid={frame.error !== undefined}
      />
    </InputFrame>
  );
}
