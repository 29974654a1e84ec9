import { zodResolver } from '@hookform/resolvers/zod';
import { MINUTES_PER_DAY, slotSchema, type Availability } from '@releve/core';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { saveAvailability } from '@/api/me';
import { useSubmission } from '@/components/form/useSubmission';
import { hoursOn, withHoursOn, type Weekday } from './week';

const typedMinute = z.number().nullable();

const dayFormSchema = (weekday: Weekday) =>
  z.object({
    hours: z.array(
      z
        .object({ startMin: typedMinute, endMin: typedMinute })
        // No clock shows 24:00.
        .transform(({ startMin, endMin }): unknown => ({
          weekday,
          startMin,
          endMin: endMin === 0 ? MINUTES_PER_DAY : endMin,
        }))
        .pipe(slotSchema)
        .transform(({ startMin, endMin }) => ({ startMin, endMin })),
    ),
    sameOn: z.array(z.number()),
  });

export function useDayForm(weekday: Weekday, { available, slots }: Availability, onSaved: () => void) {
  const form = useForm({
    resolver: zodResolver(dayFormSchema(weekday)),
    defaultValues: { hours: hoursOn(weekday, slots), sameOn: [] },
  });
  const { control } = form;
  const submission = useSubmission(form, ({ hours, sameOn }) =>
    saveAvailability({ available, slots: withHoursOn([weekday, ...sameOn], hours, slots) }).then(onSaved),
  );
  return {
    control,
    rows: useFieldArray({ control, name: 'hours' }),
    hours: useWatch({ control, name: 'hours' }),
    submission,
  };
}
