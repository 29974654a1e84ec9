import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

/** Opens a field's system picker and moves it, in the zone that the picker was given, as the real one does. */
async function pick(label, units) {
  await fireEventAsync.press(typeof label === 'string' ? screen.getByRole('button', { name: label }) : label);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  const picked = DateTime.fromJSDate(picker.value, { zone: picker.timeZoneName }).set(units);
  await act(async () => picker.onValueChange({}, picked.toJSDate()));
  if (Platform.OS === 'ios')
    await fireEventAsync.press(screen.getAllByRole('button', { name: t('common.done') }).at(-1));
}

export function pickDay(label, text) {
  const [year, month, day] = text.split('-').map(Number);
  return pick(label, { year, month, day });
}

export function pickTime(label, text) {
  const [hour, minute] = text.split(':').map(Number);
  return pick(label, { hour, minute });
}
