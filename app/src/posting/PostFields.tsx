import { characterCount, dayIn, LIMITS, shiftDay } from '@releve/core';
import { SystemZone } from 'luxon';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddressField } from '@/components/form/AddressField';
import { DayInput } from '@/components/form/DayInput';
import { DisciplinePicker } from '@/components/form/DisciplinePicker';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { TimeInput } from '@/components/form/TimeInput';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { VenueMap } from '@/components/VenueMap';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';
import type { CheckedPost, PostForm } from './postForm';

export function PostFields({ control }: { control: Control<PostForm, unknown, CheckedPost> }) {
  const { t } = useTranslation();
  const [{ place }, notes] = useWatch({ control, name: ['address', 'notes'] });
  const today = dayIn(useNow(), place?.timeZone ?? 'system');
  const zoneHint =
    place && place.timeZone !== SystemZone.instance.name
      ? t('post.venueTime', { city: place.city })
      : undefined;

  return (
    <>
      <SectionTitle title={t('post.where')} />
      <TextField
        control={control}
        name="venueName"
        label={t('post.venueName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <AddressField control={control} name="address" label={t('post.address')} />
      {place && <VenueMap point={place} label={place.label} />}

      <SectionTitle title={t('post.what')} />
      <Field control={control} name="disciplines">
        {(input) => (
          <DisciplinePicker single label={t('post.discipline')} hint={t('post.disciplineHint')} {...input} />
        )}
      </Field>
      <View style={styles.pair}>
        <View style={styles.wide}>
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
        </View>
        <View style={styles.half}>
          <Field control={control} name="minute">
            {(input) => <TimeInput label={t('post.time')} hint={zoneHint} {...input} />}
          </Field>
        </View>
      </View>
      <View style={styles.pair}>
        <View style={styles.half}>
          <TextField control={control} name="durationMin" label={t('post.duration')} inputMode="numeric" />
        </View>
        <View style={styles.half}>
          <TextField control={control} name="payCents" label={t('post.pay')} inputMode="decimal" />
        </View>
      </View>
      <Text variant="small" ink="muted">
        {t('post.payHint')}
      </Text>
      <TextField
        control={control}
        name="notes"
        label={t('post.notes')}
        hint={t('post.notesHint', { length: characterCount(notes), max: LIMITS.notesLength })}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 130 },
  wide: { flexGrow: 1, flexBasis: 170 },
});
