import { characterCount, dayIn, LIMITS, shiftDay } from '@releve/core';
import { SystemZone } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { AddressField } from '@/components/form/AddressField';
import { DayInput } from '@/components/form/DayInput';
import { DisciplinePicker } from '@/components/form/DisciplinePicker';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { TimeInput } from '@/components/form/TimeInput';
import { SectionTitle } from '@/components/SectionTitle';
import { SideBySide } from '@/components/SideBySide';
import { Text } from '@/components/Text';
import { VenueMap } from '@/components/VenueMap';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';
import type { PostForm } from './postForm';

interface FormProps<Parsed> {
  control: Control<PostForm, unknown, Parsed>;
}

const EXTRAS = ['privateNotes', 'title'] as const;

function CountedField<Parsed>({
  control,
  name,
}: FormProps<Parsed> & { name: 'notes' | (typeof EXTRAS)[number] }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name });
  const isLine = name === 'title';
  const words = isLine ? 'classTitle' : name;
  return (
    <TextField
      control={control}
      name={name}
      label={t(`post.${words}`)}
      hint={t(`post.${words}Hint`)}
      aside={`${characterCount(text)}/${isLine ? LIMITS.titleLength : LIMITS.notesLength}`}
      multiline={!isLine}
    />
  );
}

/** Private notes and the title wait behind a chip, unless one already holds text. */
function ExtraFields<Parsed>({ control }: FormProps<Parsed>) {
  const { t } = useTranslation();
  const hasText = useWatch({ control, name: EXTRAS }).some(Boolean);
  const [isShown, setShown] = useState(false);
  if (hasText && !isShown) setShown(true);
  if (isShown) return EXTRAS.map((name) => <CountedField key={name} control={control} name={name} />);
  return (
    <ChipRow>
      <Chip icon="add" label={t('post.extras')} onPress={() => setShown(true)} />
    </ChipRow>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

interface Props<Parsed> extends FormProps<Parsed> {
  /** Shortcuts, above the venue's fields. */
  venues?: ReactNode;
  /** Takes the place of the date, for a weekly class. */
  weekdays?: ReactNode;
}

/** The fields of a class, whether it is posted, edited or put in the timetable. */
export function PostFields<Parsed>({ control, venues, weekdays }: Props<Parsed>) {
  const { t } = useTranslation();
  const { place } = useWatch({ control, name: 'address' });
  const today = dayIn(useNow(), place?.timeZone ?? 'system');
  const zoneHint =
    place && place.timeZone !== SystemZone.instance.name
      ? t('post.venueTime', { city: place.city })
      : undefined;
  const time = (
    <Field control={control} name="minute">
      {(input) => <TimeInput label={t('post.time')} hint={zoneHint} {...input} />}
    </Field>
  );

  return (
    <>
      <Section title={t('post.where')}>
        {venues}
        <TextField
          control={control}
          name="venueName"
          label={t('post.venueName')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <AddressField control={control} name="address" label={t('post.address')} />
        {place && <VenueMap point={place} label={place.label} />}
      </Section>

      <Section title={t('post.what')}>
        <Field control={control} name="disciplines">
          {(input) => (
            <DisciplinePicker
              single
              label={t('post.discipline')}
              hint={t('post.disciplineHint')}
              {...input}
            />
          )}
        </Field>
        {weekdays}
        {weekdays ? (
          time
        ) : (
          <SideBySide minWidth={160}>
            <Field control={control} name="day">
              {(input) => (
                <DayInput
                  label={t('post.day')}
                  min={today}
                  max={shiftDay(today, LIMITS.maxLeadDays)}
                  {...input}
                />
              )}
            </Field>
            {time}
          </SideBySide>
        )}
        <View style={styles.hinted}>
          <SideBySide>
            <TextField control={control} name="durationMin" label={t('post.duration')} inputMode="numeric" />
            <TextField control={control} name="payCents" label={t('post.pay')} inputMode="decimal" />
          </SideBySide>
          <Text variant="small" ink="muted">
            {t('post.payHint')}
          </Text>
        </View>
        <CountedField control={control} name="notes" />
        <ExtraFields control={control} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: space.lg, paddingBottom: space.sm }, hinted: { gap: 6 } });
