import { textStyles, usePalette } from '@/theme';
import { pickerBoxStyle, type PickerBoxProps } from './pickerShape';

export function PickerBox({ mode, label, onChange, invalid, ...range }: PickerBoxProps) {
  const palette = usePalette();
  return (
    <input
      {...range}
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...pickerBoxStyle(palette, invalid),
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
        color: palette.text,
        colorScheme: palette.isDark ? 'dark' : 'light',
      }}
    />
  );
}
