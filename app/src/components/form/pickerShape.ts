import { CONTROL_HEIGHT, corners, space, type Palette } from '@/theme';

/** A day or a time of day, in the text that HTML's inputs use: `2027-06-30`, `18:00`, or empty. */
export interface PickerBoxProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  invalid: boolean;
  min?: string;
  max?: string;
}

export const pickerBoxStyle = (palette: Palette, invalid: boolean) => ({
  minHeight: CONTROL_HEIGHT,
  paddingLeft: space.lg,
  paddingRight: space.md,
  borderRadius: corners.control,
  borderWidth: invalid ? 2 : 1,
  borderColor: invalid ? palette.danger : palette.outline,
  backgroundColor: palette.surface,
});
