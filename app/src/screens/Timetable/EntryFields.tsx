import { distinctEntries, venueKeyOf, type TimetableEntry } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { suggestedEntriesQuery } from '@/api/timetable';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { InputFrame, type InputProps } from '@/components/form/InputFrame';
import { PostFields } from '@/posting/PostFields';
import { addressOf, type CheckedEntry, type PostForm } from '@/posting/postForm';
import { nameKeyOf, WEEK } from '@/utils/weekdays';

const MAX_VENUES = 8;

interface Props {
  form: UseFormReturn<PostForm, unknown, CheckedEntry>;
  timetable: TimetableEntry[];
}

function UsedVenues({ form, timetable }: Props) {
  const { t } = useTranslation();
  const { data: posted = [] } = useQuery(suggestedEntriesQuery);
  const [name, address] = useWatch({ control: form.control, name: ['venueName', 'address.text'] });
  const venues = distinctEntries(
    [...timetable, ...posted],
    (venue) => `${venueKeyOf(venue)} ${venue.lat} ${venue.lng}`,
  ).slice(0, MAX_VENUES);
  if (venues.length === 0) return null;

  // A chain's clubs share their name.
  const labelOf = (venue: TimetableEntry) =>
    venues.some((other) => other !== venue && venueKeyOf(other) === venueKeyOf(venue))
      ? `${venue.venueName}, ${venue.venueAddress}`
      : venue.venueName;

  function choose(venue: TimetableEntry) {
    const asTyped = { shouldDirty: true, shouldValidate: true };
    form.setValue('venueName', venue.venueName, asTyped);
    form.setValue('address', addressOf(venue), asTyped);
  }

  return (
    <View role="radiogroup" aria-label={t('timetable.venues')}>
      <ChipRow>
        {venues.map((venue) => (
          <Chip
            key={venue.id}
            exclusive
            icon="address"
            label={labelOf(venue)}
            selected={venue.venueName === name && venue.venueAddress === address}
            onPress={() => choose(venue)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function WeekdayPicker({ value, onChange, ...frame }: InputProps<number[]>) {
  const { t } = useTranslation();
  return (
    <InputFrame {...frame}>
      <View role="group" aria-label={frame.label}>
        <ChipRow>
          {WEEK.map((weekday) => (
            <Chip
              key={weekday}
              label={t(nameKeyOf(weekday))}
              selected={value.includes(weekday)}
              onPress={() => onChange(WEEK.filter((day) => value.includes(day) !== (day === weekday)))}
            />
          ))}
        </ChipRow>
      </View>
    </InputFrame>
  );
}

export function EntryFields({ form, timetable }: Props) {
  const { t } = useTranslation();
  return (
    <PostFields
      control={form.control}
      venues={<UsedVenues form={form} timetable={timetable} />}
      weekdays={
        <Field control={form.control} name="weekdays">
          {(input) => (
            <WeekdayPicker label={t('timetable.weekdays')} hint={t('timetable.weekdaysHint')} {...input} />
          )}
        </Field>
      }
    />
  );
}
