import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, MINUTES_PER_DAY, slotSchema } from '@releve/core';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { InputFrame } from '@/components/form/InputFrame';
import { SubmitBar } from '@/components/form/SubmitBar';
import { TimeInput } from '@/components/form/TimeInput';
import { useSubmission } from '@/components/form/useSubmission';
import { IconAction } from '@/components/IconAction';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { nameKeyOf, WEEK, type Weekday } from '@/utils/weekdays';
import { extentOf, EXTENTS, type DayHours, type Hours } from './week';

const SLOTS_PER_DAY = LIMITS.slots / WEEK.length;
const BLANK_HOURS = { startMin: null, endMin: null };
const HOURS_OF_EXTENT = {
  allDay: [{ startMin: 0, endMin: MINUTES_PER_DAY }],
  someHours: [BLANK_HOURS],
  never: [],
};

const typedMinute = z.number().nullable();

const dayFormSchema = (weekday: Weekday) =>
  z.object({
    hours: z.array(
      z
        .object({ startMin: typedMinute, endMin: typedMinute })
        // The picker has no 24:00, so an end at 00:00 stands for it.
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

interface Props {
  weekday: Weekday;
  savedHours: Hours[];
  onSave: (change: DayHours) => Promise<unknown>;
  onClose: () => void;
}

export function DaySheet({ weekday, savedHours, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(dayFormSchema(weekday)),
    defaultValues: { hours: savedHours, sameOn: [] },
  });
  const { control } = form;
  const rows = useFieldArray({ control, name: 'hours' });
  const hours = useWatch({ control, name: 'hours' });
  const submission = useSubmission(form, (typed) =>
    onSave({ weekdays: [weekday, ...typed.sameOn], hours: typed.hours }).then(onClose),
  );
  const extent = extentOf(hours);

  const hourRows = rows.fields.map(({ id }, index) => (
    <View key={id} style={styles.range}>
      {(['startMin', 'endMin'] as const).map((bound) => (
        <View key={bound} style={styles.bound}>
          <Field control={control} name={`hours.${index}.${bound}`}>
            {(input) => <TimeInput label={t(`availability.${bound}`)} {...input} />}
          </Field>
        </View>
      ))}
      <View style={styles.removal}>
        <IconAction
          icon="trash"
          ink="danger"
          label={t('availability.removeSlot', { position: index + 1 })}
          onPress={() => rows.remove(index)}
        />
      </View>
    </View>
  ));

  return (
    <Sheet
      visible
      onDismiss={onClose}
      title={t(nameKeyOf(weekday))}
      footer={<SubmitBar label={t('common.save')} submission={submission} />}
    >
      <Segments
        label={t('availability.slots')}
        options={EXTENTS.map((value) => ({ value, label: t(`availability.${value}`) }))}
        value={extent}
        onChange={(chosen) => {
          if (chosen !== extent) rows.replace(HOURS_OF_EXTENT[chosen]);
        }}
      />
      {extent === 'someHours' && (
        <>
          {hourRows}
          <Text variant="small" ink="muted">
            {t('availability.midnightHint')}
          </Text>
          {hours.length < SLOTS_PER_DAY && (
            <Button icon="add" label={t('availability.addSlot')} onPress={() => rows.append(BLANK_HOURS)} />
          )}
        </>
      )}
      <Field control={control} name="sameOn">
        {({ value, onChange }) => (
          <InputFrame label={t('availability.sameOn')}>
            <ChipRow>
              {WEEK.filter((other) => other !== weekday).map((other) => (
                <Chip
                  key={other}
                  label={t(nameKeyOf(other))}
                  selected={value.includes(other)}
                  onPress={() => onChange(WEEK.filter((day) => value.includes(day) !== (day === other)))}
                />
              ))}
            </ChipRow>
          </InputFrame>
        )}
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: space.sm },
  bound: { flex: 1 },
  // Level with the inputs, under their labels.
  removal: { paddingTop: space.xl, marginHorizontal: -space.sm },
});
