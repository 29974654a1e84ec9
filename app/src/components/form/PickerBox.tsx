import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayText, INTL_TAGS } from '@releve/core';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useLocale } from '@/stores/language';
import { space, usePalette } from '@/theme';
import { Icon } from '../Icon';
import { MainButton } from '../MainButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { pickerBoxStyle, type PickerBoxProps } from './pickerShape';

type Mode = PickerBoxProps['mode'];

// The pickers deal in instants. Running them in UTC keeps the phone's zone and its clock changes out of it.
const instantOf = (mode: Mode, text: string) =>
  new Date(mode === 'date' ? `${text}T12:00:00Z` : `2000-01-01T${text}:00Z`);
const textOf = (mode: Mode, instant: Date) =>
  mode === 'date' ? instant.toISOString().slice(0, 10) : instant.toISOString().slice(11, 16);

/** Where an empty picker opens: on the phone's own day and hour. */
const presentText = (mode: Mode) =>
  textOf(mode, DateTime.now().startOf('hour').setZone('utc', { keepLocalTime: true }).toJSDate());

/** Opens the system's picker: a dialog on Android, a sheet on iOS. */
export function PickerBox({ mode, label, value, onChange, invalid, min, max }: PickerBoxProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const palette = usePalette();
  const [draft, setDraft] = useState<string | null>(null);

  const pickerAt = (text: string, onPick: (text: string) => void) => ({
    mode,
    timeZoneName: 'UTC',
    value: instantOf(mode, text),
    minimumDate: min ? instantOf(mode, min) : undefined,
    maximumDate: max ? instantOf(mode, max) : undefined,
    onValueChange: (_: unknown, instant: Date) => onPick(textOf(mode, instant)),
  });

  const open = () => {
    Keyboard.dismiss();
    const wanted = value || presentText(mode);
    const start = min && wanted < min ? min : max && wanted > max ? max : wanted;
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...pickerAt(start, onChange), is24Hour: true });
    else setDraft(start);
  };

  const confirm = (text: string) => {
    setDraft(null);
    onChange(text);
  };

  const chosen = mode === 'date' && value ? dayText(value, locale, 'withYear') : value;
  const shown = chosen || t('inputs.choose');
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[styles.box, pickerBoxStyle(palette, invalid)]}
      >
        <Text ink={value ? 'text' : 'muted'} style={styles.words}>
          {shown}
        </Text>
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} />
      </Touchable>
      {draft !== null && (
        <Sheet
          visible
          title={label}
          onDismiss={() => setDraft(null)}
          footer={<MainButton label={t('common.done')} onPress={() => confirm(draft)} />}
        >
          <DateTimePicker
            {...pickerAt(draft, setDraft)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={INTL_TAGS[locale]}
            accentColor={palette.accent}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
  picker: { alignSelf: 'center' },
});
